import { Button, EmptyState, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import type { useExamRoutes } from '@/hooks/useExamRoutes';

/** Stands in while neither the phone nor the server has given a list. */
export function RoutesNotLoaded({ list }: { list: ReturnType<typeof useExamRoutes> }) {
  const { t } = useTexts();
  if (!list.downloadFailed || list.local.some((query) => !query.isSuccess))
    return <Waiting on={list.local} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('examRoutes.notLoaded.title')}
      text={t('examRoutes.notLoaded.text')}
    >
      <Button variant="raised" label={t('common.retry')} onPress={list.retry} />
    </EmptyState>
  );
}
