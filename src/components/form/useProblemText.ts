import type { FormProblem } from '@logbook/core/tripForm/fields';
import type { FieldError } from 'react-hook-form';
import { useTexts } from '@/contexts/TextsContext';

/** Puts a field's error into words. The rules in core/ name a problem and know no language. */
export function useProblemText(): (error: FieldError | undefined) => string | undefined {
  const { t } = useTexts();
  return (error) => error && t(`tripForm.problems.${error.message as FormProblem}`);
}
