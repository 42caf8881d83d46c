import { StyleSheet, View } from 'react-native';

import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { colors, radii, spacing } from './theme.js';

/** Says why there is nothing to show and offers the next step. */
export function EmptyState({ icon, illustration, title, message, children, ...action }) {
  return (
    <View style={styles.state}>
      {illustration ?? (
        <View style={styles.disc}>
          <Icon name={icon ?? 'weather-partly-cloudy'} size={32} color={colors.link} />
        </View>
      )}
      <Text role="heading" variant={illustration ? 'screen' : 'section'} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color={colors.muted} align="center">
          {message}
        </Text>
      )}
      {action.onAction && (
        <Button
          label={action.actionLabel}
          icon={action.actionIcon}
          onPress={() => action.onAction()}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.section,
  },
  disc: {
    marginBottom: spacing.sm,
    padding: spacing.page,
    borderRadius: radii.round,
    backgroundColor: colors.selected,
  },
  action: { minWidth: 220, marginTop: spacing.gap },
});
