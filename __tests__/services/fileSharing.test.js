import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { fileSharing } from '../../src/services/fileSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const FILE = {
  fileName: 'trip #1.png',
  mimeType: 'image/png',
  content: 'AAAA',
  encoding: 'base64',
};

beforeEach(() => jest.clearAllMocks());

test('writes the content into the cache', async () => {
  await fileSharing.shareFile(FILE);

  expect(RNFS.writeFile).toHaveBeenCalledWith(
    '/cache/shared-files/trip #1.png',
    'AAAA',
    'base64',
  );
});

test('shares an encoded file URL with its type', async () => {
  await fileSharing.shareFile(FILE);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/shared-files/trip%20%231.png',
    type: 'image/png',
  });
});

test('configures a cancelled share sheet to resolve', async () => {
  await fileSharing.shareFile(FILE);

  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

test('rejects when the file cannot be written', async () => {
  RNFS.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(fileSharing.shareFile(FILE)).rejects.toThrow('ENOSPC');
});

test('removes the directory of shared files', async () => {
  RNFS.exists.mockResolvedValueOnce(true);

  await fileSharing.removeSharedFiles();

  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/shared-files');
});

test('removes nothing when no file was shared', async () => {
  RNFS.exists.mockResolvedValueOnce(false);

  await fileSharing.removeSharedFiles();

  expect(RNFS.unlink).not.toHaveBeenCalled();
});
