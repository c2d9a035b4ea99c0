import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { useSessionStore } from '@/stores/sessionStore';
import { FILE_TYPES, type FileType } from './fileTypes';

/**
 * The latest file of a type. It outlives the share sheet, since the receiving app may read it
 * later.
 */
export const sharedFile = (type: FileType) => new File(Paths.cache, FILE_TYPES[type].name);

export function openShareSheet(type: FileType): Promise<void> {
  const { mimeType, UTI } = FILE_TYPES[type];
  return shareAsync(sharedFile(type).uri, { mimeType, UTI });
}

export async function shareText(type: FileType, text: string): Promise<void> {
  const file = sharedFile(type);
  file.create({ overwrite: true });
  file.write(text);
  await openShareSheet(type);
}

/** They name the learner and tell where they drove, so they go with the session. */
export function removeSharedFilesAtSignOut(): void {
  useSessionStore.subscribe(({ accountId }) => {
    if (accountId !== null) return;
    for (const file of (Object.keys(FILE_TYPES) as FileType[]).map(sharedFile))
      if (file.exists) file.delete();
  });
}
