import * as Haptics from 'expo-haptics';

const VIBRATIONS = {
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const haptics = {
  vibrate: (type) => VIBRATIONS[type](),
};
