import { Button, Notice } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import type { useTrack } from '@/hooks/useTrack';

/** For a track that could not be fetched, or only in part. */
export function TrackNotice({ fixes }: { fixes: ReturnType<typeof useTrack> }) {
  const { t } = useTexts();
  return (
    <Notice
      tone="caution"
      text={t(fixes.data ? 'history.detail.trackIncomplete' : 'history.detail.trackFailed')}
    >
      <Button
        variant="raised"
        label={t('common.retry')}
        busy={fixes.isFetching}
        onPress={() => void fixes.refetch()}
      />
    </Notice>
  );
}
