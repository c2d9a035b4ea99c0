import { draftOf } from '@logbook/core/examRoutes/routeDraft';
import type { OwnRoute } from '@logbook/core/model/ownRoute';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { DeleteButton } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useLogbookEdit } from '@/hooks/useLogbook';
import { RouteEditor } from './RouteEditor';

export function EditRouteScreen({ route }: { route: OwnRoute }) {
  const { t } = useTexts();
  const router = useRouter();
  const goBack = useGoBack();
  const [draft] = useState(() => draftOf(route.waypoints));
  const deletion = useLogbookEdit((logbook) => logbook.delete('ownRoute', route.id));
  const confirm = (release: () => void) => {
    // The promise, since this screen is gone by the time that a callback would run.
    deletion.mutateAsync().then(
      () => {
        release();
        router.dismissTo('/exam-routes');
      },
      () => undefined,
    );
  };
  return (
    <RouteEditor route={route} draft={draft} onSaved={goBack}>
      {(release) => (
        <DeleteButton
          icon="trash-outline"
          label={t('ownRoutes.delete.action')}
          title={t('ownRoutes.delete.title')}
          text={t('ownRoutes.delete.text')}
          confirmLabel={t('ownRoutes.delete.action')}
          onConfirm={() => confirm(release)}
        />
      )}
    </RouteEditor>
  );
}
