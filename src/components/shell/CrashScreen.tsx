import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { reportError } from '@/services/crashReports';
import { FailureScreen } from './FailureScreen';

export function CrashScreen({ error, retry, first }: ErrorBoundaryProps & { first?: boolean }) {
  useEffect(() => reportError(error), [error]);
  return (
    <FailureScreen
      first={first}
      title="common.crashed.title"
      text="common.crashed.body"
      action="common.retry"
      onAction={() => void retry()}
    />
  );
}
