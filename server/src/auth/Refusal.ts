type RefusalReason =
  'wrongPassword' | 'wrongCode' | 'wrongInvitation' | 'emailTaken' | 'staleForm' | 'tooManyTries';

/** Why someone is not let in. The pages and the API each put it in their own words. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
