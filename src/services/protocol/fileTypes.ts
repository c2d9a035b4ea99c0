/** What the app hands to other apps. iOS goes by `UTI`, and Android by `mimeType`. */
export const FILE_TYPES = {
  pdf: { name: 'L17-Fahrtenprotokoll.pdf', mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: {
    name: 'L17-Fahrten.csv',
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  },
  gpx: { name: 'L17-Fahrt.gpx', mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
} as const;
export type FileType = keyof typeof FILE_TYPES;
