import { LANGUAGES, type Language } from '@logbook/core/model/fields';
import { THEME_CHOICES, type ThemeChoice } from '@logbook/core/theme/tokens';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { appDatabase } from './database/appDatabase';
import { localValue, THIS_DEVICE } from './database/localValues';

export const deviceLanguage = (): Language => (getLocales()[0].languageCode === 'de' ? 'de' : 'en');

function preference<Value>(name: string, schema: z.ZodType<Value>, byDefault: () => Value) {
  const stored = localValue(name, schema);
  return {
    read: async (): Promise<Value> =>
      (await stored.read(await appDatabase(), THIS_DEVICE)) ?? byDefault(),
    write: async (value: Value): Promise<void> =>
      stored.write(await appDatabase(), THIS_DEVICE, value),
  };
}

export const themePreference = preference<ThemeChoice>(
  'theme',
  z.enum(THEME_CHOICES),
  () => 'system',
);
export const languagePreference = preference('language', z.enum(LANGUAGES), deviceLanguage);
