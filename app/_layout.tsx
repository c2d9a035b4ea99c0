import type { ErrorBoundaryProps } from 'expo-router';
import { AppStack } from '@/components/shell/AppStack';
import { Chrome } from '@/components/shell/Chrome';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { Providers } from '@/components/shell/Providers';
import { RecorderPulse } from '@/components/shell/RecorderPulse';
import { useLaunch } from '@/hooks/useLaunch';
import { OpenElsewhereError } from '@/services/database/appDatabase';
import { NewerDatabaseError } from '@/services/database/migrations';

export const unstable_settings = { initialRouteName: 'index' };

export function ErrorBoundary(props: ErrorBoundaryProps) {
  return (
    <Providers {...useLaunch().data}>
      <CrashScreen first {...props} />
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
        first
        title="common.cannotOpen.title"
        text={`common.cannotOpen.${causeOf(launch.error)}`}
        action="common.retry"
        onAction={() => void launch.refetch()}
      />
    </Providers>
  );
}
