import { formatKm } from '@logbook/core/format';
import type { Language } from '@logbook/core/model/fields';
import type { Alerter, Standstill, TripAlert } from '@logbook/core/recording/ports';
import { deviceWallTime } from '@logbook/core/time/wallTime';
import { translators } from '@/i18n';
import { notify, withdraw } from '../notifications';
import { languagePreference } from '../preferences';

const NOTICE_ID = 'trip';

/** Times of day, which stay true while a notification waits to be read. */
export const standstillTimes = ({ since, endsAt }: Standstill) => ({
  since: deviceWallTime(since).time,
  end: deviceWallTime(endsAt).time,
});

function wordsFor(alert: TripAlert, language: Language): { title: string; body: string } {
  const t = translators[language];
  switch (alert.kind) {
    case 'standstill':
      return {
        title: t('liveTrip.standstill.title'),
        body: t('liveTrip.standstill.text', standstillTimes(alert)),
      };
    case 'storageFailed':
      return { title: t('liveTrip.storageFailed.title'), body: t('liveTrip.storageFailed.text') };
    case 'silence':
    case 'waiting':
      return {
        title: t(`liveTrip.notifications.${alert.kind}Title`),
        body: t(`liveTrip.notifications.${alert.kind}Body`),
      };
    case 'saved':
      return {
        title: t('liveTrip.ended.title', {
          km: t('common.km', { km: formatKm(alert.km, language) }),
        }),
        body: t(`liveTrip.ended.${alert.endedBy}`),
      };
  }
}

export const alerter: Alerter = async (alert) => {
  await withdraw(NOTICE_ID);
  if (!alert) return;
  const notice = { id: NOTICE_ID, ...wordsFor(alert, await languagePreference.read()) };
  await notify(notice, alert.kind === 'silence' ? Date.now() + alert.inMs : undefined);
};
