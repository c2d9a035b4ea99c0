import type { Trip } from '@logbook/core/model/trip';
import { DeleteButton } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useLogbookEdit } from '@/hooks/useLogbook';
import { useHandedInRow } from '@/hooks/usePrintouts';

export function DeleteTripButton({ trip }: { trip: Trip }) {
  const { t, km } = useTexts();
  const goBack = useGoBack();
  const deletion = useLogbookEdit((logbook) => logbook.deleteTrip(trip.id));
  const handedIn = useHandedInRow(trip.id).data;
  const text = t('history.detail.deleteText', { km: km(trip.distanceKm) });
  const confirm = () => {
    // The promise, since this button is gone by the time that a callback would run.
    deletion.mutateAsync().then(goBack, () => undefined);
  };
  return (
    <DeleteButton
      icon="trash-outline"
      label={t('history.detail.delete')}
      title={t('history.detail.deleteTitle')}
      text={handedIn ? `${text} ${t('protocol.signed.delete')}` : text}
      confirmLabel={t('history.detail.deleteConfirm')}
      onConfirm={confirm}
    />
  );
}
