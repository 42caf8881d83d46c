export function createFakeLinking() {
  const listeners = new Set();
  return {
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    subscribe(onUrl) {
      listeners.add(onUrl);
      return () => listeners.delete(onUrl);
    },
    receiveUrl: (url) => listeners.forEach((onUrl) => onUrl(url)),
  };
}
