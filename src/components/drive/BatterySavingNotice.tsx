import { withheldMs } from '@logbook/core/diagnostics/recordingDetails';
import { formatDuration } from '@logbook/core/format';
import type { TripView } from '@logbook/core/recording/tripView';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useJournal } from '@/hooks/useJournal';
import { reportError } from '@/services/crashReports';
import { openBatterySettings } from '@/services/diagnostics/batterySaver';

/** Says so if the phone seems to have withheld fixes, and leads to the setting. */
export function BatterySavingNotice({ view: { recording, fixes } }: { view: TripView }) {
  const { t } = useTexts();
  const { tripId, startAt, end } = recording;
  const journal = useJournal(tripId);
  // `fixes` grows in place. The first fix after the end can still close a silence; no later one
  // can.
  const endAt = Math.min(end?.at ?? startAt, fixes.at(-1)?.t ?? startAt);
  const lostMs = useMemo(
    () => (journal ? withheldMs({ startAt, endAt, fixes, journal }) : 0),
    [startAt, endAt, fixes, journal],
  );
  if (lostMs === 0 || (Platform.OS !== 'android' && Platform.OS !== 'ios')) return null;
  const cause = t('diagnostics.batterySaving.text', { duration: formatDuration(lostMs) });
  return (
    <Notice
      tone="caution"
      title={t('diagnostics.batterySaving.title')}
      text={`${cause}\n\n${t(`diagnostics.batterySaving.${Platform.OS}`)}`}
    >
      <Button
        variant="raised"
        label={t('liveTrip.openSettings')}
        onPress={() => void openBatterySettings().catch(reportError)}
      />
    </Notice>
  );
}
