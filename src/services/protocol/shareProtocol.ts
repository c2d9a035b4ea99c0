import { PAPER } from '@logbook/core/protocol/sheet';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { openShareSheet, sharedFile } from './sharedFiles';

/** Makes the PDF and opens the system's share sheet. */
export async function shareProtocol(html: string): Promise<void> {
  // Android would otherwise enlarge the text by the phone's font setting, and rows would leave
  // their pages.
  const printed = await printToFileAsync({ html, ...PAPER, textZoom: 100 });
  await new File(printed.uri).move(sharedFile('pdf'), { overwrite: true });
  await openShareSheet('pdf');
}
