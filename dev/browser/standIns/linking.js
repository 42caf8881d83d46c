import { previewOptions } from './previewOptions.js';

export const linking = {
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openSettings: async () => window.alert('On a phone, this opens the system settings.'),
  subscribe(onUrl) {
    const timer = previewOptions.link && setTimeout(onUrl, 0, previewOptions.link);
    return () => clearTimeout(timer);
  },
};
