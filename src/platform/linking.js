import { Linking } from 'react-native';

export const linking = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),

  /** Calls `onUrl` with the link that launched the app and with each later one. */
  subscribe(onUrl) {
    Linking.getInitialURL().then((url) => url && onUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
};
