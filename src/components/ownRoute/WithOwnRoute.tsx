import type { OwnRoute } from '@logbook/core/model/ownRoute';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { EmptyState, Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useOwnRoute } from '@/hooks/useOwnRoutes';

interface WithOwnRouteProps {
  title: string;
  screen: ComponentType<{ route: OwnRoute }>;
}

/** Shows a screen once the route that the address names has been read. */
export function WithOwnRoute({ title, screen: RouteScreen }: WithOwnRouteProps) {
  const { t } = useTexts();
  const route = useOwnRoute(useLocalSearchParams<{ id: string }>().id);
  if (route.data) return <RouteScreen route={route.data} />;
  return (
    <Screen title={title}>
      {route.data === null ? (
        <EmptyState icon="trash-outline" title={t('ownRoutes.gone')} />
      ) : (
        <Waiting on={[route]} />
      )}
    </Screen>
  );
}
