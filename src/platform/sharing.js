import { Share } from 'react-native';

export const sharing = {
  /** Opens the system share sheet. iOS takes an email's subject from the options. */
  shareText: ({ title, message }) => Share.share({ title, message }, { subject: title }),
};
