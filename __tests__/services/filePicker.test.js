import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { filePicker } from '../../src/services/filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
  types: { allFiles: '*/*' },
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: async () => true,
  stat: async () => ({ size: 4096 }),
  unlink: jest.fn(),
}));

const DOCUMENT = { uri: 'content://documents/7', name: 'drive.gpx', size: 120 };

function setFileText(text) {
  jest.spyOn(global, 'fetch').mockResolvedValue({ text: async () => text });
}

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([DOCUMENT]);
  setFileText('<gpx/>');
});

test('opens a file of any type in place', async () => {
  await filePicker.pickFile();

  expect(pick).toHaveBeenCalledWith({ mode: 'open', type: ['*/*'] });
});

test('reports the name and size without reading the file', async () => {
  const file = await filePicker.pickFile();

  expect(file).toMatchObject({ name: 'drive.gpx', sizeBytes: 120 });
  expect(fetch).not.toHaveBeenCalled();
  expect(RNFS.copyFile).not.toHaveBeenCalled();
});

test('measures an unknown size on a temporary copy', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: null }]);

  const file = await filePicker.pickFile();

  const [, copyPath] = RNFS.copyFile.mock.lastCall;
  expect(file.sizeBytes).toBe(4096);
  expect(RNFS.unlink).toHaveBeenCalledWith(copyPath);
});

test('reads the text of the picked file', async () => {
  const file = await filePicker.pickFile();

  expect(await file.readText()).toBe('<gpx/>');
  expect(fetch).toHaveBeenCalledWith(DOCUMENT.uri);
});

test('releases access to the file after reading', async () => {
  const file = await filePicker.pickFile();

  await file.readText();

  expect(releaseSecureAccess).toHaveBeenCalledWith([DOCUMENT.uri]);
});

test('rejects reading a file that cannot be decoded', async () => {
  setFileText(null);
  const file = await filePicker.pickFile();

  await expect(file.readText()).rejects.toThrow('not valid UTF-8');
});

test('resolves to null when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile()).toBeNull();
});

test('rejects when the picker fails', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pick.mockRejectedValue(error);

  await expect(filePicker.pickFile()).rejects.toBe(error);
});
