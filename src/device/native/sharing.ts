import { fromByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import Share, { Social } from 'react-native-share';

import type { Sharing } from '../types';

export const sharing: Sharing = {
  async shareFile({ fileName, mimeType, bytes, subject }, channel) {
    // Android shares only from the cache directory.
    const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName.replace(/[^\w.-]+/g, '-')}`;
    await BlobUtil.fs.writeFile(path, fromByteArray(bytes), 'base64');
    const options = { url: `file://${path}`, type: mimeType, subject, title: subject };
    const { success } =
      channel === 'email'
        ? await Share.shareSingle({ ...options, social: Social.Email, message: subject })
        : await Share.open({ ...options, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
};
