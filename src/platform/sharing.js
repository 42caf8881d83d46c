import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  /** Opens the system share sheet. iOS takes an email's subject from the options. */
  shareText: ({ title, message }) => Share.share({ title, message }, { subject: title }),

  /** Shares `text` as a file. `typeIdentifier` is the iOS form of `mimeType`. */
  async shareTextFile({ fileName, text, mimeType, typeIdentifier }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: typeIdentifier });
  },
};
