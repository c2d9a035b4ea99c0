import { LANGUAGES, type Language } from '../model/fields';

/** The road's state, then the weather. A trip stores the words, so they mix with typed ones. */
const WORDS = {
  dry: { en: 'Dry', de: 'Trocken' },
  wet: { en: 'Wet', de: 'Nass' },
  snow: { en: 'Snow', de: 'Schnee' },
  icy: { en: 'Icy', de: 'Glatt' },
  sun: { en: 'Sun', de: 'Sonne' },
  clouds: { en: 'Clouds', de: 'Wolken' },
  rain: { en: 'Rain', de: 'Regen' },
  fog: { en: 'Fog', de: 'Nebel' },
} satisfies Record<string, Record<Language, string>>;

type Condition = keyof typeof WORDS;
export const CONDITIONS = Object.keys(WORDS) as Condition[];

export const conditionWord = (condition: Condition, language: Language): string =>
  WORDS[condition][language];

const BY_WORD = new Map(
  CONDITIONS.flatMap((condition) =>
    LANGUAGES.map((language) => [WORDS[condition][language].toLowerCase(), condition] as const),
  ),
);

const conditionIn = (part: string) => BY_WORD.get(part.trim().toLowerCase());

export const hasCondition = (text: string, condition: Condition): boolean =>
  text.split(',').some((part) => conditionIn(part) === condition);

/** Adds a chip's word to the text or takes it out, and leaves the rest as it was typed. */
export function toggleCondition(text: string, condition: Condition, language: Language): string {
  const others = text.split(',').filter((part) => part.trim() && conditionIn(part) !== condition);
  const added = hasCondition(text, condition) ? [] : [` ${WORDS[condition][language]}`];
  return [...others, ...added].join(',').trim();
}

/** The text with the chips' words in the reader's language. */
export const conditionsText = (text: string, language: Language): string =>
  text.replace(/[^,\s][^,]*/g, (part) => {
    const condition = conditionIn(part);
    return condition ? WORDS[condition][language] : part;
  });
