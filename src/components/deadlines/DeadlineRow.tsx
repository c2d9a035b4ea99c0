import type { CurrentDeadline } from '@logbook/core/deadlines/derive';
import { deadlineStatus, deadlineTitle } from '@logbook/core/deadlines/describe';
import type { DeadlineKind } from '@logbook/core/model/deadline';
import { useTexts } from '@/contexts/TextsContext';
import { useToday } from '@/hooks/useToday';
import { Icon, ListRow, type IconName } from '../ui';

const ICONS: Record<DeadlineKind, IconName> = {
  trainingDrive1000: 'school-outline',
  trainingDrive2000: 'school-outline',
  examEarliest: 'ribbon-outline',
  custom: 'calendar-outline',
};

export function DeadlineRow({
  deadline,
  onPress,
  testID,
}: {
  deadline: CurrentDeadline;
  onPress: () => void;
  testID: string;
}) {
  const { language } = useTexts();
  const today = useToday();
  return (
    <ListRow
      testID={testID}
      icon={deadline.done ? 'checkmark-circle-outline' : ICONS[deadline.kind]}
      title={deadlineTitle(deadline, language)}
      detail={deadlineStatus(deadline, today, language)}
      trailing={<Icon name="chevron-forward" />}
      onPress={onPress}
    />
  );
}
