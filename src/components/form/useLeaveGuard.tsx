import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { useWarnOnClose } from '@/hooks/useWarnOnClose';
import { Dialog } from '../ui';

interface LeaveGuard {
  /** Render it anywhere in the screen. */
  dialog: ReactNode;
  /** Call after saving, before navigating away. */
  release: () => void;
}

/** Asks before the screen is left, by button, gesture or Android's back key, while it holds unsaved input. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const { t } = useTexts();
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) =>
    released.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );
  useWarnOnClose(unsaved);
  return {
    release: () => void (released.current = true),
    dialog: (
      <Dialog
        visible={held !== null}
        destructive
        title={t('common.leave.title')}
        text={t('common.leave.body')}
        confirmLabel={t('common.leave.confirm')}
        cancelLabel={t('common.leave.cancel')}
        onCancel={() => setHeld(null)}
        onConfirm={() => {
          setHeld(null);
          if (held) navigation.dispatch(held);
        }}
      />
    ),
  };
}
