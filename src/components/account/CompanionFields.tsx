import { useTexts } from '@/contexts/TextsContext';
import { FormText } from '../form/FormText';

/** Name and relation, in the surrounding `FormProvider`'s form. */
export function CompanionFields() {
  const { t } = useTexts();
  return (
    <>
      <FormText
        name="name"
        label={t('account.companion.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormText
        name="relation"
        label={t('account.companion.relation')}
        placeholder={t('account.companion.relationExample')}
      />
    </>
  );
}
