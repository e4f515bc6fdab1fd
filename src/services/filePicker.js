import {
  errorCodes,
  pick,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { getCachePath, removePath } from './cacheFiles';

const PICK_OPTIONS = {
  // Reads the file in place. In 'import' mode iOS copies it, whatever its size.
  mode: 'open',
  // File providers label GPX inconsistently, so the caller validates the content.
  type: [types.allFiles],
};

/**
 * An Android file provider may omit the size. The picker's `keepLocalCopy` is no
 * alternative to this copy: on iOS it moves the user's file.
 */
async function measureSizeBytes(uri) {
  const copyPath = getCachePath('picked-file');
  try {
    await RNFS.copyFile(uri, copyPath);
    return (await RNFS.stat(copyPath)).size;
  } finally {
    await removePath(copyPath);
  }
}

// `fetch` decodes UTF-8 natively, whereas `RNFS.readFile` does it in JavaScript.
async function readText(uri) {
  try {
    const response = await fetch(uri);
    const text = await response.text();
    // iOS resolves to no string when decoding fails.
    if (typeof text !== 'string') {
      throw new Error('The picked file is not valid UTF-8');
    }
    return text;
  } finally {
    await releaseSecureAccess([uri]);
  }
}

export const filePicker = {
  async pickFile() {
    try {
      const [{ uri, name, size }] = await pick(PICK_OPTIONS);
      return {
        name: name ?? '',
        sizeBytes: size ?? (await measureSizeBytes(uri)),
        readText: () => readText(uri),
      };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
