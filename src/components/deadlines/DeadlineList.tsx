import type { CurrentDeadline } from '@logbook/core/deadlines/derive';
import { useRouter } from 'expo-router';
import { randomUUID } from 'expo-crypto';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '@/contexts/TextsContext';
import { useProfile } from '@/hooks/useLogbook';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { space } from '@/theme';
import { Button, Label, Screen } from '../ui';
import { DeadlineRow } from './DeadlineRow';

export function DeadlineList({ deadlines }: { deadlines: readonly CurrentDeadline[] }) {
  const { t } = useTexts();
  const router = useRouter();
  const switchedOff = useProfile().data?.notificationsOn === false;
  const { missing } = useNotificationPermission();
  const open = (edit: string) => router.push({ pathname: '/deadlines', params: { edit } });
  return (
    <Screen
      title={t('deadlines.title')}
      footer={<Button icon="add" label={t('deadlines.add')} onPress={() => open(randomUUID())} />}
    >
      <View style={styles.rows}>
        {deadlines.map((deadline) => (
          <DeadlineRow
            key={deadline.id}
            testID={`deadline-${deadline.kind}`}
            deadline={deadline}
            onPress={() => open(deadline.id)}
          />
        ))}
      </View>
      <Label variant="small" ink="quietInk">
        {t(`deadlines.reminders.${switchedOff ? 'off' : missing ? 'refused' : 'how'}`)}
      </Label>
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.tight } });
