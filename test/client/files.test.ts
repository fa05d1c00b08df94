import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { chooseFile, shareFile } from '@/lib/device/files';

const mockDisk = new Map();
const mockReads: string[] = [];

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...parts: string[]) {
    const uri = parts.join('/');
    return {
      uri,
      size: mockDisk.get(uri)?.length ?? 0,
      create({ overwrite = false } = {}) {
        if (mockDisk.has(uri) && !overwrite) throw new Error('The file already exists');
      },
      write: (content: string) => mockDisk.set(uri, content),
      async bytes() {
        mockReads.push(uri);
        return mockDisk.get(uri);
      },
    };
  },
}));

test("on a phone, a chosen file's size is known before it is read", async () => {
  const uri = 'file:///cache/scans.csv';
  mockDisk.set(uri, Uint8Array.of(1, 2, 3));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'scans.csv', lastModified: 0 }] });

  const chosen = await chooseFile();
  expect([chosen?.size, mockReads]).toEqual([3, []]);
  expect(await chosen?.read()).toEqual(Uint8Array.of(1, 2, 3));
});

test.each([
  ['ios', true],
  ['android', false],
])('on %s, copyToCacheDirectory is %s', async (platform, copyToCacheDirectory) => {
  Object.assign(Platform, { OS: platform });
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await chooseFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory });
});

test('backing out of the picker chooses nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await chooseFile()).toBeNull();
});

test('sharing under the same name twice shares the newer content', async () => {
  for (const content of ['older', 'newer'])
    await shareFile({ name: 'storage.csv', mimeType: 'text/csv', content });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect([mockDisk.get(uri), options?.mimeType]).toEqual(['newer', 'text/csv']);
});
