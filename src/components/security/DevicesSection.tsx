import type { SessionSummary } from '@logbook/core/api/account';
import { formatDate } from '@logbook/core/format';
import { deviceWallTime } from '@logbook/core/time/wallTime';
import { useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { useEndSession, useSessions } from '@/hooks/useSecurity';
import { Button, Dialog, IconAction, ListRow, Notice, Section, Waiting } from '../ui';

function DeviceRow({ session }: { session: SessionSummary }) {
  const { t, language } = useTexts();
  const end = useEndSession();
  const [asking, setAsking] = useState(false);
  const { id, client, system, createdAt, lastUsedAt, current } = session;
  const kind = client === 'app' || client === 'website' ? client : 'unnamed';
  const name = [t(`security.devices.${kind}`), system].filter(Boolean).join(', ');
  const day = (instant: number) => formatDate(deviceWallTime(instant).date, language);
  const dates = t('security.devices.dates', { since: day(createdAt), lastUsed: day(lastUsedAt) });
  const endLabel = t('security.devices.end', { name });
  return (
    <>
      <ListRow
        icon={client === 'website' ? 'globe-outline' : 'phone-portrait-outline'}
        title={name}
        detail={current ? t('security.devices.current') : dates}
        trailing={
          !current && (
            <IconAction icon="log-out-outline" label={endLabel} onPress={() => setAsking(true)} />
          )
        }
      />
      <Dialog
        visible={asking}
        destructive
        busy={end.isPending}
        title={`${endLabel}?`}
        text={t('security.devices.consequence')}
        confirmLabel={t('account.signOut.action')}
        onCancel={() => setAsking(false)}
        onConfirm={() => end.mutate(id, { onSettled: () => setAsking(false) })}
      />
    </>
  );
}

export function DevicesSection() {
  const { t } = useTexts();
  const sessions = useSessions();
  return (
    <Section title={t('security.devices.title')}>
      {sessions.isPending && <Waiting />}
      {sessions.isError && (
        <Notice tone="danger" text={t('security.devices.notLoaded')}>
          <Button
            variant="raised"
            label={t('common.retry')}
            busy={sessions.isFetching}
            onPress={() => void sessions.refetch()}
          />
        </Notice>
      )}
      {sessions.data?.map((session) => (
        <DeviceRow key={session.id} session={session} />
      ))}
    </Section>
  );
}
