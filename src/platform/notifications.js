import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'trip-reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const toPermission = ({ granted, canAskAgain }) => ({ isGranted: granted, canAskAgain });

/** Local trip reminders: `{ tripId, time, title, body }`, with `time` in epoch milliseconds. */
export const notifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  /** Android prompts only once a channel exists. Its settings show the `channelName`. */
  async requestPermission(channelName) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content: { title, body, data } }) => ({
      tripId: identifier,
      // iOS converts a date trigger to an interval, so the time is read from the data.
      time: data?.time,
      title,
      body,
    }));
  },

  schedule: ({ tripId, time, title, body }) =>
    Notifications.scheduleNotificationAsync({
      identifier: tripId,
      content: { title, body, data: { time } },
      // Without `type`, a trigger that has a `channelId` fires immediately.
      trigger: { type: 'date', date: time, channelId: CHANNEL_ID },
    }),

  cancel: (tripId) => Notifications.cancelScheduledNotificationAsync(tripId),

  /** Calls `onTap(tripId)` for the reminder that launched the app and for each later one. */
  subscribeToTaps(onTap) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.identifier);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
