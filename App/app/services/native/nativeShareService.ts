import Share from 'react-native-share';

import type { ShareService } from '../ShareService';

export const nativeShareService: ShareService = {
  async shareFile(file) {
    await Share.open({ url: file.uri, type: file.mimeType, failOnCancel: false });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
