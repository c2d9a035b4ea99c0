import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import styles from './Message.module.css';

interface MessageProps {
  icon: IconType;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Takes a page's place while there is nothing to show. */
export function Message({ icon: Icon, title, text, children }: MessageProps) {
  return (
    <div className={styles.message}>
      <Icon aria-hidden size={48} />
      <div role="status">
        <h1>{title}</h1>
        {text && <p>{text}</p>}
      </div>
      {children}
    </div>
  );
}
