import { ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';
import { corner, space } from '@/theme';
import { Button } from './Button';
import { DoubleTapShield } from './doubleTap';
import { Label } from './Label';

interface DialogProps {
  visible: boolean;
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Every confirmation, and the only user of react-native-modal. */
export function Dialog({
  visible,
  title,
  text,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  onCancel,
}: DialogProps) {
  const { t } = useTexts();
  const { palette } = useAppearance();
  // Unmounting skips the closing animation, during which iOS would refuse to present the next
  // screen or dialog.
  if (!visible) return null;
  return (
    <Modal
      isVisible
      style={styles.screen}
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={120}
      backdropTransitionInTiming={120}
      backdropColor={palette.scrim}
      onBackdropPress={onCancel}
      onBackButtonPress={onCancel}
    >
      <View
        style={[styles.dialog, { backgroundColor: palette.bar, borderColor: palette.hairline }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Label role="heading" aria-level={2} variant="title">
            {title}
          </Label>
          <Label ink="quietInk" style={styles.text}>
            {text}
          </Label>
          <Button
            variant={destructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
          <Button variant="raised" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </ScrollView>
      </View>
      <DoubleTapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { margin: 0, padding: space.normal },
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    maxHeight: '90%',
    borderWidth: 1,
    borderRadius: corner.card,
  },
  content: { gap: space.tight, padding: space.wide },
  text: { marginBottom: space.tight },
});
