import { useEffect } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { useProfile } from './useLogbook';

/** The phone follows the profile's language, and keeps it for Sign-in and for notifications. */
export function useProfileLanguage(): void {
  const { language, chooseLanguage } = useTexts();
  const wanted = useProfile().data?.language;
  useEffect(() => {
    // If the choice cannot be stored, it is made again at the next launch.
    if (wanted && wanted !== language) chooseLanguage(wanted).catch(() => undefined);
  }, [wanted, language, chooseLanguage]);
}
