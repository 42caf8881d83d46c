/** A URL received before the app subscribes is delivered then, as a phone's launch link is. */
export function createFakeLinking() {
  const listeners = new Set();
  const launchUrls = [];
  return {
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    subscribe(onUrl) {
      listeners.add(onUrl);
      launchUrls.splice(0).forEach((url) => onUrl(url));
      return () => listeners.delete(onUrl);
    },
    receiveUrl(url) {
      if (listeners.size === 0) launchUrls.push(url);
      listeners.forEach((onUrl) => onUrl(url));
    },
  };
}
