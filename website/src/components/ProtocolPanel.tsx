import { ALL_TRIPS, protocolEntries, type ProtocolEntries } from '@logbook/core/protocol/entries';
import { protocolHtml } from '@logbook/core/protocol/html';
import { useMemo } from 'react';
import { printInBrowser } from '../../../src/services/protocol/printInBrowser';
import { useTexts } from '../contexts/TextsContext';
import { useLogbook } from '../hooks/useAccount';
import styles from './ProtocolPanel.module.css';
import { Action, Panel } from './ui';

/** The app's protocol, for when the phone is lost. */
export function ProtocolPanel() {
  const { t, language } = useTexts();
  const { trips, printouts, profile, companions } = useLogbook();
  const news = useMemo(
    () => (printouts.length > 0 ? protocolEntries(trips, 'new', printouts) : null),
    [trips, printouts],
  );
  const print = (content: ProtocolEntries) =>
    void printInBrowser(protocolHtml({ ...content, profile, companions, language }));
  return (
    <Panel title={t('site.protocol.title')} notes={[t('site.protocol.note')]}>
      <div className={styles.actions}>
        <Action onClick={() => print(protocolEntries(trips, ALL_TRIPS, printouts))}>
          {t('site.protocol.all')}
        </Action>
        {news && news.entries.length > 0 && (
          <Action variant="raised" onClick={() => print(news)}>
            {t('site.protocol.new')}
          </Action>
        )}
      </div>
    </Panel>
  );
}
