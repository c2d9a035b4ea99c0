import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space } from '@/theme';
import { InNotice } from './Button';
import { Icon } from './Icon';
import { Label } from './Label';

const TONES = {
  info: { icon: 'information-circle-outline', ink: 'brandInk', ground: 'brandTint' },
  caution: { icon: 'warning-outline', ink: 'caution', ground: 'cautionTint' },
  danger: { icon: 'alert-circle-outline', ink: 'danger', ground: 'dangerTint' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  title?: string;
  text: string;
  /** Buttons with the remedy. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, text, children }: NoticeProps) {
  const { palette } = useAppearance();
  const { icon, ink, ground } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: palette[ground], borderColor: palette[ink] }]}>
      <View role={tone === 'info' ? 'status' : 'alert'} style={styles.message}>
        <Icon name={icon} ink={ink} />
        <View style={styles.texts}>
          {title ? <Label variant="strong">{title}</Label> : null}
          <Label variant="small">{text}</Label>
        </View>
      </View>
      <InNotice value>{children}</InNotice>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.tight,
    padding: space.tight + space.hair,
    borderWidth: 1,
    borderRadius: corner.control,
  },
  message: { flexDirection: 'row', gap: space.tight },
  texts: { flex: 1, gap: space.hair },
});
