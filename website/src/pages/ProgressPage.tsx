import { outlookOf } from '@logbook/core/deadlines/outlook';
import { deviceWallTime } from '@logbook/core/time/wallTime';
import { lazy, Suspense } from 'react';
import { DeadlinePanel } from '../components/DeadlinePanel';
import { NoTrips } from '../components/NoTrips';
import { TotalPanel } from '../components/TotalPanel';
import { useAccount, useLogbook } from '../hooks/useAccount';
import styles from './ProgressPage.module.css';

// The chart library is the largest part of the website, and the total need not wait for it.
const ProgressCharts = lazy(() => import('../components/charts/ProgressCharts'));

export function ProgressPage() {
  const { profile, trips, deadlines } = useLogbook();
  const today = deviceWallTime(useAccount().dataUpdatedAt).date;
  const outlook = outlookOf({ profile, trips, stored: deadlines, today });
  return (
    <>
      <h1>{profile.displayName}</h1>
      <div className={styles.panels}>
        <TotalPanel outlook={outlook} />
        <DeadlinePanel outlook={outlook} />
        {trips.length > 0 && (
          <Suspense>
            <ProgressCharts />
          </Suspense>
        )}
      </div>
      {trips.length === 0 && <NoTrips />}
    </>
  );
}
