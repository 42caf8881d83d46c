import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { Badge } from '../../../ui/Badge.js';
import { Button } from '../../../ui/Button.js';
import { Card } from '../../../ui/Card.js';
import { CoverArt } from '../../../ui/CoverArt.js';
import { layout } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.js';
import { spacing } from '../../../ui/theme.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';

export function ThemeCard({ challenge, now }) {
  const { t } = useTranslation();
  const { formatDate, language } = useFormatters();
  const openEntryPlace = useOpenContributionForm('EntryPlace');
  const dayCount = Math.ceil((challenge.endsAt - now) / millisecondsInDay);
  const month = formatDate(`${challenge.month}-01`, 'month');

  return (
    <Card isPadded={false}>
      <CoverArt
        category={challenge.category}
        palette="dusk"
        seed={challenge.id}
        style={styles.cover}
      />
      <Badge
        tone="overlay"
        icon="clock-outline"
        label={t('challenges.daysLeft', { count: dayCount })}
        style={styles.deadline}
      />
      <View style={[layout.row, styles.body]}>
        <View style={layout.fill}>
          <Text variant="secondary">{t('challenges.theme', { month })}</Text>
          <Text role="heading" variant="section">
            {challenge.theme[language]}
          </Text>
        </View>
        <Button
          icon="camera-plus-outline"
          label={t('challenges.submit')}
          onPress={() => openEntryPlace({ challengeId: challenge.id })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 148 },
  deadline: { position: 'absolute', top: spacing.sm + 2, left: spacing.sm + 2 },
  body: { paddingHorizontal: spacing.card, paddingVertical: spacing.gap - 2 },
});
