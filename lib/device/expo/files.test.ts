import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { pickFile, shareFile } from './files';

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function selectFileInPicker(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name, uri: file.uri, mimeType: 'text/csv', lastModified: 0 }],
  });
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

describe('pickFile', () => {
  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await pickFile(['text/csv'])).toBeNull();
  });

  it('returns the name, type and size of the picked file', async () => {
    selectFileInPicker('list.csv', '1;2');

    const file = await pickFile(['text/csv']);

    expect(file).toMatchObject({ name: 'list.csv', mimeType: 'text/csv', byteCount: 3 });
  });

  it('reads the bytes of the picked file', async () => {
    selectFileInPicker('list.csv', '1;2');
    const file = await pickFile(['text/csv']);

    const bytes = await file?.readBytes();

    expect(bytes && [...new Uint8Array(bytes)]).toEqual([0x31, 0x3b, 0x32]);
  });
});

describe('shareFile', () => {
  it('shares the latest text when a name is used twice', async () => {
    await shareFile({ name: 'order.csv', mimeType: 'text/csv', text: 'first export' });

    await shareFile({ name: 'order.csv', mimeType: 'text/csv', text: 'second' });

    expect(await getSharedFile().text()).toBe('second');
  });

  it('replaces reserved characters in the file name', async () => {
    await shareFile({ name: 'Site A/B #2.csv', mimeType: 'text/csv', text: '' });

    expect(getSharedFile().uri).toBe(`${Paths.cache.uri}Site%20A-B%20-2.csv`);
  });
});
