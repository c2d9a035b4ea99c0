import { L17 } from '@logbook/core/l17';
import type { ProfileFormValues, ProfileProblem } from '@logbook/core/profile/rules';
import { dayjs } from '@logbook/core/time/dayjs';
import { useController, useFormContext, type FieldError } from 'react-hook-form';
import { useTexts } from '@/contexts/TextsContext';
import { useToday } from '@/hooks/useToday';
import { DateTimeField } from '../form/DateTimeField';
import { FormText } from '../form/FormText';
import { PlaceField } from '../form/PlaceField';
import { useProblemText } from '../form/useProblemText';

/** Name, dates and region, in the surrounding `FormProvider`'s form. */
export function ProfileFields() {
  const { t } = useTexts();
  const problemText = useProblemText();
  const { control } = useFormContext<ProfileFormValues>();
  const birth = useController({ control, name: 'birthDate' });
  // The age is shown beside the date of birth, but either date can mend it.
  const course = useController({ control, name: 'courseDate', rules: { deps: 'birthDate' } });
  const region = useController({ control, name: 'region' });
  const typicalBirthDate = dayjs
    .utc(useToday())
    .subtract(L17.minAgeAtCourseMonths, 'month')
    .format('YYYY-MM-DD');
  const dateProblem = (error?: FieldError) =>
    error && t(`account.problems.${error.message as ProfileProblem}`);
  return (
    <>
      <FormText
        name="displayName"
        label={t('account.profile.name')}
        hint={t('account.profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <DateTimeField
        mode="date"
        label={t('account.profile.birthDate')}
        opensAt={typicalBirthDate}
        value={birth.field.value}
        onChange={birth.field.onChange}
        error={dateProblem(birth.fieldState.error)}
      />
      <DateTimeField
        mode="date"
        label={t('account.profile.courseDate')}
        hint={t('account.profile.courseDateHint')}
        value={course.field.value}
        onChange={course.field.onChange}
        error={dateProblem(course.fieldState.error)}
      />
      <PlaceField
        label={t('account.profile.region')}
        hint={t('account.profile.regionHint')}
        value={region.field.value}
        onChange={region.field.onChange}
        error={problemText(region.formState.errors.region?.name)}
      />
    </>
  );
}
