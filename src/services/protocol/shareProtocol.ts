import { PAPER } from '@logbook/core/protocol/sheet';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { protocolFile } from './protocolFile';

/** Makes the PDF and opens the system's share sheet. */
export async function shareProtocol(html: string): Promise<void> {
  // Android would otherwise enlarge the text by the phone's font setting, and rows would leave their pages.
  const printed = await printToFileAsync({ html, ...PAPER, textZoom: 100 });
  const file = protocolFile();
  await new File(printed.uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
