import { totalKm } from '@logbook/core/distance/total';
import { isCarryOver } from '@logbook/core/model/trip';
import { useState } from 'react';
import { NoTrips } from '../components/NoTrips';
import { ProtocolPanel } from '../components/ProtocolPanel';
import { TripRow } from '../components/TripRow';
import { Action } from '../components/ui';
import { useTexts } from '../contexts/TextsContext';
import { useLogbook } from '../hooks/useAccount';
import styles from './TripsPage.module.css';

const PAGE_TRIPS = 100;

export function TripsPage() {
  const { t, km } = useTexts();
  const { trips } = useLogbook();
  const [shown, setShown] = useState(PAGE_TRIPS);
  if (trips.length === 0) return <NoTrips />;
  return (
    <>
      <div className={styles.head}>
        <h1>{t('site.tripCount', { count: trips.filter((trip) => !isCarryOver(trip)).length })}</h1>
        <p data-testid="total">{km(totalKm(trips))}</p>
      </div>
      <ProtocolPanel />
      <ul className={styles.trips}>
        {trips.slice(0, shown).map((trip) => (
          <TripRow key={trip.id} trip={trip} />
        ))}
      </ul>
      {shown < trips.length && (
        <Action variant="raised" onClick={() => setShown(shown + PAGE_TRIPS)}>
          {t('site.olderTrips')}
        </Action>
      )}
    </>
  );
}
