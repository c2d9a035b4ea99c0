import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** Buttons with what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <View style={styles.message}>
        <Icon name={icon} size={space.vast} ink="brandInk" />
        <Label variant="lead" centred>
          {title}
        </Label>
        {text ? (
          <Label ink="quietInk" centred>
            {text}
          </Label>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: space.tight, paddingVertical: space.section },
  message: { alignItems: 'center', gap: space.tight, marginBottom: space.normal },
});
