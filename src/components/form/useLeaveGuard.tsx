import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useId, useRef, type ReactNode } from 'react';
import { create } from 'zustand';
import { useTexts } from '@/contexts/TextsContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useWarnOnClose } from '@/hooks/useWarnOnClose';
import { Dialog } from '../ui';

interface LeaveGuard {
  /** Render it anywhere in the screen. */
  dialog: ReactNode;
  /** Call after saving, before navigating away. */
  release: () => void;
  /** Goes back without a question, after saving. */
  leave: () => void;
}

/** A screen may have several forms, which all hear of one Back. Only the last of them asks. */
const useQuestion = create<{ guardId?: string; action?: NavigationAction }>(() => ({}));
const closeQuestion = () => useQuestion.setState({}, true);

/**
 * Asks before the screen is left, by button, gesture or Android's back key, while it holds unsaved
 * input.
 */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const { t } = useTexts();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const released = useRef(false);
  const guardId = useId();
  const held = useQuestion((asked) => (asked.guardId === guardId ? asked.action : undefined));
  usePreventRemove(unsaved, ({ data }) =>
    released.current
      ? navigation.dispatch(data.action)
      : useQuestion.setState({ guardId, action: data.action }),
  );
  useWarnOnClose(unsaved);
  const release = () => void (released.current = true);
  return {
    release,
    leave() {
      release();
      goBack();
    },
    dialog: (
      <Dialog
        visible={held !== undefined}
        destructive
        title={t('common.leave.title')}
        text={t('common.leave.body')}
        confirmLabel={t('common.leave.confirm')}
        cancelLabel={t('common.leave.cancel')}
        onCancel={closeQuestion}
        onConfirm={() => {
          closeQuestion();
          if (held) navigation.dispatch(held);
        }}
      />
    ),
  };
}
