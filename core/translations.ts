import { I18n } from 'i18n-js';
import type { Language } from './model/fields';

interface Plural {
  one: string;
  other: string;
}

/** Every dotted path to a text, such as `home.title`. */
export type TextKey<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | Plural
    ? Key
    : `${Key}.${TextKey<Texts[Key]>}`;
}[keyof Texts & string];

type Translate<Texts> = (key: TextKey<Texts>, values?: Record<string, string | number>) => string;

/** English sets the keys, so a key that German lacks or adds is a type error. */
export const inBothLanguages = <Texts>(en: Texts, de: NoInfer<Texts>): Record<Language, Texts> => ({
  en,
  de,
});

type Groups = Record<string, Record<Language, object>>;
export type TextsOf<G extends Groups> = { [Name in keyof G]: G[Name]['en'] };

/**
 * One translate function per language, over groups of texts. Values fill `%{name}`, and `count`
 * picks the plural.
 */
export function createTranslators<G extends Groups>(
  groups: G,
): Record<Language, Translate<TextsOf<G>>> {
  const translatorFor = (locale: Language): Translate<TextsOf<G>> => {
    const texts = Object.fromEntries(
      Object.entries(groups).map(([name, group]) => [name, group[locale]]),
    );
    const i18n = new I18n({ [locale]: texts }, { locale });
    return (key, values) => i18n.t(key, values);
  };
  return { de: translatorFor('de'), en: translatorFor('en') };
}
