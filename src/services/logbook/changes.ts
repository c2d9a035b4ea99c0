interface LogbookChange {
  accountId: string;
  /** `phone` for the learner's own edit, `server` for what a sync brought or confirmed. */
  origin: 'phone' | 'server';
}

const listeners = new Set<(change: LogbookChange) => void>();

/** Screens, sync and reminders follow the logbook through this, also when no screen is mounted. */
export function onLogbookChange(listener: (change: LogbookChange) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Call after the change is committed. */
export function announceChange(change: LogbookChange): void {
  for (const listener of listeners) listener(change);
}
