import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const phoneSharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  /** The file stays in the cache directory, because the receiving app may read it after the share sheet has closed. */
  async shareFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
