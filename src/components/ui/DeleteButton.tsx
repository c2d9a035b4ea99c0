import { useState } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

interface DeleteButtonProps {
  label: string;
  icon?: IconName;
  title: string;
  text: string;
  confirmLabel: string;
  /** Keeps the dialog open after the answer, since closing it would only pretend to cancel. */
  busy?: boolean;
  onConfirm: () => void;
}

/** A button for what cannot be undone. It asks first. */
export function DeleteButton({
  label,
  icon,
  busy = false,
  onConfirm,
  ...texts
}: DeleteButtonProps) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="plainDestructive"
        icon={icon}
        label={label}
        onPress={() => setAsking(true)}
      />
      <Dialog
        {...texts}
        visible={asking || busy}
        destructive
        busy={busy}
        onConfirm={() => {
          setAsking(false);
          onConfirm();
        }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
