import { inBothLanguages } from '@logbook/core/translations';

export const map = inBothLanguages(
  {
    start: 'Start',
    end: 'End',
    startAndEnd: 'Start and end',
    abroad: {
      km: 'About %{km} outside Austria',
      end: 'This trip begins or ends outside Austria',
      text: 'Your permit is valid in Austria only. The kilometres stay in your total; ask your driving school whether it accepts them.',
    },
  },
  {
    start: 'Start',
    end: 'Ziel',
    startAndEnd: 'Start und Ziel',
    abroad: {
      km: 'Rund %{km} außerhalb Österreichs',
      end: 'Diese Fahrt beginnt oder endet im Ausland',
      text: 'Deine Bewilligung gilt nur in Österreich. Die Kilometer bleiben in deiner Summe; frag deine Fahrschule, ob sie anerkannt werden.',
    },
  },
);
