import { formatWhole } from '@logbook/core/format';
import { useTexts } from '@/contexts/TextsContext';
import { useProtocolExport, type ProtocolSources } from '@/hooks/useProtocolExport';
import { useSyncState } from '@/hooks/useSyncState';
import { DateTimeField } from '../form/DateTimeField';
import { OpenTripBanner } from '../drive/OpenTripBanner';
import { Button, Card, Label, Notice, Screen } from '../ui';

export function ExportForm(sources: ProtocolSources) {
  const { t, km, language } = useTexts();
  const { unsynced, failed } = useSyncState();
  const { range, narrowed, choose, chooseAll, content, creating } = useProtocolExport(sources);
  const count = content.entries.length;
  const backwards = range.to !== '' && range.to < range.from;
  const rangeError =
    count === 0 ? t(backwards ? 'protocol.backwards' : 'protocol.noneInRange') : undefined;

  const create = (
    <Button
      icon="document-text-outline"
      label={t('protocol.create')}
      disabled={count === 0}
      busy={creating.isPending}
      onPress={creating.mutate}
    />
  );
  return (
    <Screen title={t('protocol.title')} footer={create}>
      <OpenTripBanner />
      {(unsynced || failed) && (
        <Notice
          tone="caution"
          title={t('protocol.offline.title')}
          text={t('protocol.offline.body')}
        />
      )}
      <DateTimeField
        mode="date"
        label={t('protocol.from')}
        value={range.from}
        onChange={(from) => choose({ from })}
      />
      <DateTimeField
        mode="date"
        label={t('protocol.to')}
        value={range.to}
        onChange={(to) => choose({ to })}
        error={rangeError}
      />
      {narrowed && <Button variant="plain" label={t('protocol.allTrips')} onPress={chooseAll} />}
      {count > 0 && (
        <Card>
          <Label ink="quietInk">
            {t('protocol.trips', { count, number: formatWhole(count, language) })}
          </Label>
          <Label testID="protocol-total" variant="figure">
            {km(content.totalKm)}
          </Label>
          {content.carriedKm > 0 && (
            <Label variant="small" ink="quietInk">
              {t('protocol.carried', { km: km(content.carriedKm) })}
            </Label>
          )}
        </Card>
      )}
      <Label variant="small" ink="quietInk">
        {t('protocol.about')}
      </Label>
    </Screen>
  );
}
