import { formatKm } from '@logbook/core/format';
import type { Language } from '@logbook/core/model/fields';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { translators } from '@/i18n';
import { languagePreference } from '@/services/preferences';

interface Texts {
  language: Language;
  t: (typeof translators)[Language];
  /** `42,5 km` or `42.5 km`. */
  km: (value: number) => string;
  chooseLanguage: (language: Language) => Promise<void>;
}

const TextsContext = createContext<Texts | null>(null);

export function TextsProvider({ initial, children }: { initial: Language; children: ReactNode }) {
  const [language, setLanguage] = useState(initial);
  const texts = useMemo<Texts>(() => {
    const t = translators[language];
    return {
      language,
      t,
      km: (value) => t('common.km', { km: formatKm(value, language) }),
      chooseLanguage: (next) => {
        setLanguage(next);
        return languagePreference.write(next);
      },
    };
  }, [language]);
  return <TextsContext value={texts}>{children}</TextsContext>;
}

export function useTexts(): Texts {
  const texts = useContext(TextsContext);
  if (!texts) throw new Error('useTexts needs a TextsProvider');
  return texts;
}
