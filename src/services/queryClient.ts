import { QueryClient } from '@tanstack/react-query';
import { onLogbookChange } from './logbook/changes';

export const queryClient = new QueryClient();

export const logbookKey = (accountId: string) => ['logbook', accountId] as const;

onLogbookChange(({ accountId }) => void queryClient.invalidateQueries({ queryKey: logbookKey(accountId) }));
