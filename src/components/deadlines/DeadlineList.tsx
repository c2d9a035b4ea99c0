import type { Outlook } from '@logbook/core/deadlines/outlook';
import type { Profile } from '@logbook/core/model/profile';
import { useRouter } from 'expo-router';
import { randomUUID } from 'expo-crypto';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '@/contexts/TextsContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { space } from '@/theme';
import { Button, Label, Screen } from '../ui';
import { DeadlineRow } from './DeadlineRow';
import { PermitRow } from './PermitRow';

interface DeadlineListProps {
  outlook: Outlook;
  profile: Profile;
}

export function DeadlineList({ outlook: { deadlines, today }, profile }: DeadlineListProps) {
  const { t } = useTexts();
  const router = useRouter();
  const { missing } = useNotificationPermission();
  const open = (edit: string) => router.push({ pathname: '/deadlines', params: { edit } });
  const reminders = !profile.notificationsOn ? 'off' : missing ? 'refused' : 'how';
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
            today={today}
            onPress={() => open(deadline.id)}
          />
        ))}
        {profile.permitDate === null && <PermitRow permitDate={null} />}
      </View>
      <Label variant="small" ink="quietInk">
        {t(`deadlines.reminders.${reminders}`)}
      </Label>
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.tight } });
