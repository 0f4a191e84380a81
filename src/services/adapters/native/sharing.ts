import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  async shareLink({ title, url }) {
    await Share.open({ title, message: title, url, failOnCancel: false });
  },
  async shareImage(pngDataUri) {
    await Share.open({
      url: pngDataUri,
      type: 'image/png',
      // The library appends the extension only on Android, and iOS takes the file's type from it.
      filename: Platform.OS === 'ios' ? 'fanchant.png' : 'fanchant',
      // Android's external storage would need a permission.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
