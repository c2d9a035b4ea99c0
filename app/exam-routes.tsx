import { MOCK_EXAM_ID, type ExamRoute } from '@logbook/core/model/examRoute';
import type { OwnRoute } from '@logbook/core/model/ownRoute';
import { useRouter } from 'expo-router';
import { SectionList } from 'react-native';
import { RouteCard } from '@/components/practice/RouteCard';
import { RoutesNotLoaded } from '@/components/practice/RoutesNotLoaded';
import { Button, EmptyState, Notice, Screen, screenContent, Section } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useExamRoutes } from '@/hooks/useExamRoutes';
import { useOwnRoutes } from '@/hooks/useOwnRoutes';
import { space } from '@/theme';

export default function ExamRoutesScreen() {
  const { t } = useTexts();
  const router = useRouter();
  const own = useOwnRoutes().data ?? [];
  const list = useExamRoutes();
  const { routes, regionName = '', downloadFailed } = list;

  const regionHead = (
    <Section title={regionName}>
      {!routes && <RoutesNotLoaded list={list} />}
      {routes && downloadFailed && <Notice text={t('examRoutes.fromPhone')} />}
      {routes?.length === 0 && (
        <EmptyState
          icon="map-outline"
          title={t('examRoutes.none.title')}
          text={t('examRoutes.none.text')}
        />
      )}
    </Section>
  );
  const ownSection = { key: 'own', head: <Section title={t('examRoutes.yours')} />, data: own };
  const regionSection = { key: 'region', head: regionHead, data: routes ?? [] };
  const mockExam = (
    <Button
      variant={own.length > 0 || routes?.length ? 'raised' : 'filled'}
      icon="timer-outline"
      label={t('examRoutes.mockExam.offer')}
      onPress={() => router.navigate(`/practice/${MOCK_EXAM_ID}`)}
    />
  );
  return (
    <Screen title={t('examRoutes.title')} scrollsItself footer={mockExam}>
      <SectionList<ExamRoute | OwnRoute, Pick<typeof ownSection, 'head'>>
        sections={own.length > 0 ? [ownSection, regionSection] : [regionSection]}
        contentContainerStyle={[screenContent, { gap: space.normal }]}
        stickySectionHeadersEnabled={false}
        // Each row holds a map, so few are mounted at a time.
        initialNumToRender={6}
        windowSize={3}
        renderSectionHeader={({ section }) => section.head}
        renderItem={({ item }) => (
          <RouteCard route={item} onPress={() => router.push(`/practice/${item.id}`)} />
        )}
      />
    </Screen>
  );
}
