import { useRouter } from 'expo-router';
import { ExportForm } from '@/components/protocol/ExportForm';
import { Button, EmptyState, Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useCompanions, useProfile, useTrips } from '@/hooks/useLogbook';
import { usePrintouts } from '@/hooks/usePrintouts';
import { useSyncOnOpen } from '@/hooks/useSyncState';

export default function Export() {
  const { t } = useTexts();
  const router = useRouter();
  const [trips, profile, companions] = [useTrips(), useProfile(), useCompanions()];
  const printouts = usePrintouts();
  useSyncOnOpen();
  const title = t('protocol.title');
  if (!trips.data || !profile.data || !companions.data || !printouts.data)
    return (
      <Screen title={title}>
        <Waiting on={[trips, profile, companions, printouts]} />
      </Screen>
    );
  if (trips.data.length > 0 || printouts.data.length > 0)
    return (
      <ExportForm
        trips={trips.data}
        printouts={printouts.data}
        profile={profile.data}
        companions={companions.data}
      />
    );
  return (
    <Screen title={title}>
      <EmptyState
        icon="document-text-outline"
        title={t('protocol.empty.title')}
        text={t('protocol.empty.body')}
      >
        <Button label={t('tripForm.addTitle')} onPress={() => router.push('/manual-trip')} />
      </EmptyState>
    </Screen>
  );
}
