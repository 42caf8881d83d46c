import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../ui/theme.js';

/** The styles that the cards of reviews, dangers and queues share. */
export const cardStyles = StyleSheet.create({
  card: { gap: spacing.sm + 2 },
  tabs: { marginHorizontal: spacing.page },
  menu: { margin: -spacing.sm },
  thumbnail: { width: 56, height: 56, borderRadius: radii.badge },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.row },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.round,
  },
});
