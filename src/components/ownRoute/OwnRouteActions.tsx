import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { space } from '@/theme';

export function OwnRouteActions({ routeId }: { routeId: string }) {
  const { t } = useTexts();
  const router = useRouter();
  return (
    <View style={styles.row}>
      <Button
        variant="raised"
        icon="create-outline"
        label={t('ownRoutes.edit')}
        style={styles.action}
        onPress={() => router.navigate(`/edit-route/${routeId}`)}
      />
      <Button
        variant="raised"
        icon="megaphone-outline"
        label={t('ownRoutes.report.action')}
        style={styles.action}
        onPress={() => router.navigate(`/report-route/${routeId}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  action: { flexGrow: 1, maxWidth: '100%' },
});
