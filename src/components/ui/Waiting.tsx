import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';
import { space } from '@/theme';
import { Button } from './Button';
import { Notice } from './Notice';

/**
 * Stands in for content until its queries have answered: a spinner, or the failure with a way to
 * try again.
 */
export function Waiting({
  on = [],
}: {
  on?: readonly Pick<UseQueryResult, 'isError' | 'refetch'>[];
}) {
  const { t } = useTexts();
  const { palette } = useAppearance();
  const failed = on.filter((query) => query.isError);
  if (failed.length === 0)
    return (
      // On a phone, the indicator itself would drop the label.
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.spinner}>
        <ActivityIndicator aria-hidden color={palette.brand} />
      </View>
    );
  return (
    <Notice tone="danger" text={t('common.loadFailed')}>
      <Button
        variant="raised"
        label={t('common.retry')}
        onPress={() => failed.forEach((query) => void query.refetch())}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.section } });
