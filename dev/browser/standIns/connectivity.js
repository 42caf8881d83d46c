// NetInfo's web build misses Chromium's online and offline events.
export const connectivity = {
  subscribe(onChange) {
    const notify = () => onChange(navigator.onLine);
    window.addEventListener('online', notify);
    window.addEventListener('offline', notify);
    notify();
    return () => {
      window.removeEventListener('online', notify);
      window.removeEventListener('offline', notify);
    };
  },
};
