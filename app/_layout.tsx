import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { AppStack } from '@/components/shell/AppStack';
import { Chrome } from '@/components/shell/Chrome';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { Providers } from '@/components/shell/Providers';
import { RecorderPulse } from '@/components/shell/RecorderPulse';
import { useLaunch } from '@/hooks/useLaunch';
import { reportError } from '@/services/crashReports';
import { OpenElsewhereError } from '@/services/database/appDatabase';
import { NewerDatabaseError } from '@/services/database/migrations';

export const unstable_settings = { initialRouteName: 'index' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportError(error), [error]);
  return (
    <Providers>
      <FailureScreen
        title="common.crashed.title"
        text="common.crashed.body"
        action="common.retry"
        onAction={() => void retry()}
      />
    </Providers>
  );
}

function causeOf(error: Error) {
  if (error instanceof OpenElsewhereError) return 'otherTab';
  return error instanceof NewerDatabaseError ? 'newerData' : 'storage';
}

export default function Root() {
  const launch = useLaunch();
  if (launch.data) {
    return (
      <Providers key="launched" {...launch.data}>
        <AppStack />
        <Chrome />
        <RecorderPulse />
      </Providers>
    );
  }
  if (!launch.error) return null;
  return (
    <Providers>
      <FailureScreen
        title="common.cannotOpen.title"
        text={`common.cannotOpen.${causeOf(launch.error)}`}
        action="common.retry"
        onAction={() => void launch.refetch()}
      />
    </Providers>
  );
}
