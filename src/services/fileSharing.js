import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { getCachePath, removePath } from './cacheFiles';

// The library's Android FileProvider covers no other private directory than the cache.
const SHARE_DIRECTORY = getCachePath('shared-files');

export const fileSharing = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    await RNFS.mkdir(SHARE_DIRECTORY);
    await RNFS.writeFile(`${SHARE_DIRECTORY}/${fileName}`, content, encoding);
    await Share.open({
      url: `file://${SHARE_DIRECTORY}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  removeSharedFiles: () => removePath(SHARE_DIRECTORY),
};
