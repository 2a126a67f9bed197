import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PickedFile, SharedFile } from '../device-adapters';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

/** Characters that a file system or a file URI reserves. File names come from users' text. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#[\]^]/g;

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  return {
    name: asset.name,
    mimeType: asset.mimeType ?? UNKNOWN_MIME_TYPE,
    byteCount: file.size,
    readBytes: () => file.arrayBuffer(),
  };
}

export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(RESERVED_CHARACTERS, '-'));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
