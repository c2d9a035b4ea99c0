import { useState } from 'react';

/** A choice that this browser remembers. It is undefined until the visitor makes one. */
export function useChoice<Value extends string>(name: string, options: readonly Value[]) {
  const key = `l17-website-${name}`;
  const [choice, setChoice] = useState(() =>
    options.find((option) => option === localStorage.getItem(key)),
  );
  const choose = (next: Value) => {
    setChoice(next);
    localStorage.setItem(key, next);
  };
  return [choice, choose] as const;
}
