import { formatDate } from '@logbook/core/format';
import { useRouter } from 'expo-router';
import { useTexts } from '@/contexts/TextsContext';
import { ListRow } from '../ui';

/** Leads to the permit's date, from Settings and from the list of deadlines. */
export function PermitRow({ permitDate }: { permitDate: string | null }) {
  const { t, language } = useTexts();
  const router = useRouter();
  return (
    <ListRow
      testID="permit"
      icon="id-card-outline"
      title={t('deadlines.permit.title')}
      detail={
        permitDate
          ? t('deadlines.permit.issued', { date: formatDate(permitDate, language) })
          : t('deadlines.permit.missing')
      }
      chevron
      onPress={() => router.push({ pathname: '/deadlines', params: { edit: 'permitEnd' } })}
    />
  );
}
