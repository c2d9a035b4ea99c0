import { SECOND } from '@logbook/core/time/units';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { reportError } from '@/services/crashReports';
import { canRecord } from '@/services/location/accessLevel';
import { recorder } from '@/services/recorder';
import { useOpenTripStore } from '@/stores/openTripStore';

/** While the app is open, lets the recorder notice time, and what the learner changes in the phone's settings. */
export function RecorderPulse() {
  const anyOpen = useOpenTripStore(({ views }) => Object.keys(views).length > 0);
  const usesGps = useOpenTripStore(({ views }) =>
    Object.values(views).some(({ recording }) => !recording.end && !recording.simulated),
  );
  const access = useLocationAccess(usesGps);
  const blocked = usesGps && access !== undefined && !canRecord(access);

  useEffect(() => {
    if (!anyOpen) return;
    const timer = setInterval(() => void recorder.pulse().catch(reportError), SECOND);
    return () => clearInterval(timer);
  }, [anyOpen]);

  useEffect(
    () => (blocked ? () => void recorder.restartSource().catch(reportError) : undefined),
    [blocked],
  );

  return usesGps && access === 'foregroundOnly' ? <AwakeScreen /> : null;
}

function AwakeScreen() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
