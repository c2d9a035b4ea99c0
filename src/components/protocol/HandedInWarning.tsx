import { useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useHandedInRow } from '@/hooks/usePrintouts';
import { Dialog } from '../ui';

/** Stands before any form that changes a trip, and asks first if the school has its row. */
export function HandedInWarning({ tripId }: { tripId: string }) {
  const { t } = useTexts();
  const goBack = useGoBack();
  const row = useHandedInRow(tripId).data;
  const [answered, setAnswered] = useState(false);
  return (
    <Dialog
      visible={Boolean(row) && !answered}
      title={t('protocol.signed.title')}
      text={t('protocol.signed.edit')}
      confirmLabel={t('protocol.signed.confirm')}
      onConfirm={() => setAnswered(true)}
      onCancel={() => {
        setAnswered(true);
        goBack();
      }}
    />
  );
}
