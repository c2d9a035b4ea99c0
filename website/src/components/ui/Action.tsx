import type { ReactNode } from 'react';
import styles from './Action.module.css';

type ActionProps = { variant?: 'filled' | 'raised' | 'plain'; children: ReactNode } & (
  { href: string } | { onClick: () => void }
);

/** A button, or a link that looks like one and loads its page from the server. */
export function Action({ variant = 'filled', ...action }: ActionProps) {
  const className = `${styles.action} ${styles[variant]}`;
  return 'href' in action ? (
    <a className={className} {...action} />
  ) : (
    <button type="button" className={className} {...action} />
  );
}
