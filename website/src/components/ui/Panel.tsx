import { useId, type ReactNode } from 'react';
import styles from './Panel.module.css';

interface PanelProps {
  title: string;
  /** Takes the whole row of a grid. */
  wide?: boolean;
  /** Quiet lines under the content. */
  notes?: readonly (string | false | undefined)[];
  children?: ReactNode;
}

export function Panel({ title, wide, notes = [], children }: PanelProps) {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId} className={styles.panel} data-wide={wide}>
      <h2 id={titleId}>{title}</h2>
      {children}
      {notes.map(
        (note) =>
          note && (
            <p key={note} className={styles.note}>
              {note}
            </p>
          ),
      )}
    </section>
  );
}
