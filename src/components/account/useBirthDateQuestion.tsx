import { formatDate } from '@logbook/core/format';
import { unusualAge, type ProfileFormValues } from '@logbook/core/profile/rules';
import { useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { Dialog } from '../ui';

type Dates = Pick<ProfileFormValues, 'birthDate' | 'courseDate'>;

/** Asks before saving a date of birth that is allowed, but more likely a slip or the parent's. */
export function useBirthDateQuestion(savedBirthDate?: string) {
  const { t, language } = useTexts();
  const [asked, setAsked] = useState<{ birthDate: string; age: number; save: () => void }>();
  return {
    confirm({ birthDate, courseDate }: Dates, save: () => void): void {
      const age = unusualAge(birthDate, courseDate);
      if (age === null || birthDate === savedBirthDate) save();
      else setAsked({ birthDate, age, save });
    },
    dialog: asked && (
      <Dialog
        visible
        title={t('account.unusualAge.title', { date: formatDate(asked.birthDate, language) })}
        text={t('account.unusualAge.body', { age: asked.age })}
        confirmLabel={t('account.unusualAge.confirm')}
        cancelLabel={t('account.unusualAge.cancel')}
        onCancel={() => setAsked(undefined)}
        onConfirm={() => {
          setAsked(undefined);
          asked.save();
        }}
      />
    ),
  };
}
