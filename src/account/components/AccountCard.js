import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card.js';
import { CoverArt } from '../../ui/CoverArt.js';
import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, spacing } from '../../ui/theme.js';

const AVATAR_SIZE = 68;

/** The signed-in account's name and address, above `children`. */
export function AccountCard({ account, children }) {
  const [initial] = account.displayName || account.email;

  return (
    <Card isPadded={false}>
      <CoverArt category="lake" palette="goldenHour" seed={account.uid} style={styles.cover} />
      <View style={[layout.row, styles.identity]}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="screen" allowFontScaling={false}>
            {initial.toUpperCase()}
          </Text>
        </View>
        <View style={layout.fill}>
          <Text variant="section" numberOfLines={2}>
            {account.displayName}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {account.email}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2 },
  identity: { padding: spacing.card, paddingTop: spacing.sm },
  avatar: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    marginTop: -spacing.section,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
});
