import { Button, Notice } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useLogbookEdit, useLogbookQuery } from '@/hooks/useLogbook';
import { automaticSave } from '@/services/recorder/recordingStore';

/** Tells the learner that a trip was ended and saved without them, until they have seen it. */
export function AutomaticSaveNotice() {
  const { t, km } = useTexts();
  const { data: saved } = useLogbookQuery(
    ['automaticSave'],
    async ({ database, accountId }) => (await automaticSave.read(database, accountId)) ?? null,
  );
  const dismiss = useLogbookEdit((logbook) =>
    logbook.edit((_, sql) => automaticSave.write(sql, logbook.accountId, null)),
  );
  if (!saved) return null;
  return (
    <Notice
      title={t('liveTrip.ended.title', { km: km(saved.km) })}
      text={t(`liveTrip.ended.${saved.endedBy}`)}
    >
      <Button variant="raised" label={t('common.ok')} onPress={() => dismiss.mutate()} />
    </Notice>
  );
}
