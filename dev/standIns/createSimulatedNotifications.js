/** A `notifications` service that keeps its reminders in memory. `tapReminder` opens one. */
export function createSimulatedNotifications({ isDenied = false } = {}) {
  const reminderByTripId = new Map();
  const tapListeners = new Set();

  const getPermission = async () => ({ isGranted: !isDenied, canAskAgain: false });

  return {
    getPermission,
    requestPermission: getPermission,
    listScheduled: async () => [...reminderByTripId.values()],
    schedule: async (reminder) => reminderByTripId.set(reminder.tripId, reminder),
    cancel: async (tripId) => reminderByTripId.delete(tripId),
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },

    tapReminder: (tripId) => tapListeners.forEach((onTap) => onTap(tripId)),
  };
}
