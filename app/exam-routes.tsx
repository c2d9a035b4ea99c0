import { useRouter } from 'expo-router';
import { FlatList } from 'react-native';
import { RouteCard } from '@/components/practice/RouteCard';
import { RoutesNotLoaded } from '@/components/practice/RoutesNotLoaded';
import { EmptyState, Notice, Screen, screenContent, Section } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useExamRoutes } from '@/hooks/useExamRoutes';
import { space } from '@/theme';

export default function ExamRoutesScreen() {
  const { t } = useTexts();
  const router = useRouter();
  const list = useExamRoutes();
  const { routes, regionName = '', downloadFailed } = list;
  const none = (
    <EmptyState
      icon="map-outline"
      title={t('examRoutes.none.title')}
      text={t('examRoutes.none.text')}
    />
  );
  return (
    <Screen title={t('examRoutes.title')} scrollsItself>
      <FlatList
        data={routes}
        contentContainerStyle={[screenContent, { gap: space.normal }]}
        // Each row holds a map, so few are mounted at a time.
        initialNumToRender={4}
        windowSize={3}
        ListHeaderComponent={
          <Section title={regionName}>
            {routes && downloadFailed && <Notice text={t('examRoutes.fromPhone')} />}
          </Section>
        }
        ListEmptyComponent={routes ? none : <RoutesNotLoaded list={list} />}
        renderItem={({ item }) => (
          <RouteCard route={item} onPress={() => router.push(`/practice/${item.id}`)} />
        )}
      />
    </Screen>
  );
}
