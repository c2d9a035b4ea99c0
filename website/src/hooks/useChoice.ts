import { useState } from 'react';

/** A browser that blocks storage throws, and a choice then lasts until the page is left. */
function withStorage<Result>(work: (storage: Storage) => Result): Result | undefined {
  try {
    return work(localStorage);
  } catch {
    return undefined;
  }
}

/** A choice that this browser remembers. It is undefined until the visitor makes one. */
export function useChoice<Value extends string>(name: string, options: readonly Value[]) {
  const key = `l17-website-${name}`;
  const [choice, setChoice] = useState(() =>
    options.find((option) => option === withStorage((storage) => storage.getItem(key))),
  );
  const choose = (next: Value) => {
    setChoice(next);
    withStorage((storage) => storage.setItem(key, next));
  };
  return [choice, choose] as const;
}
