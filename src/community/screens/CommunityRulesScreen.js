import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAccount } from '../../account/hooks/useAccount.js';
import { Button } from '../../ui/Button.js';
import { CoverArt } from '../../ui/CoverArt.js';
import { Footer } from '../../ui/Footer.js';
import { layout } from '../../ui/layout.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { acceptRules } from '../store/contributionActions.js';
import { selectContributor } from '../store/contributorSlice.js';

const RULES = [
  { topic: 'truth', icon: 'eye-check-outline' },
  { topic: 'ownership', icon: 'camera-outline' },
  { topic: 'respect', icon: 'hand-heart-outline' },
  { topic: 'nature', icon: 'leaf' },
  { topic: 'checks', icon: 'shield-check-outline' },
];

/** Shows the rules. Accepting them returns to the screen that asked. */
export function CommunityRulesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const account = useAccount();
  const { hasAcceptedRules } = useSelector(selectContributor);
  // An earlier acceptance can be read between the press on a gated action and the first render.
  const [isAsking] = useState(Boolean(account) && (route.params?.isGate || !hasAcceptedRules));

  useEffect(() => {
    if (isAsking && hasAcceptedRules) navigation.goBack();
  }, [isAsking, hasAcceptedRules, navigation]);

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('community.rules.title')} onBack={navigation.goBack} />}
      footer={
        isAsking &&
        account && (
          <Footer>
            <Button
              label={t('community.rules.accept')}
              onPress={() => dispatch(acceptRules())}
              style={layout.grow}
            />
          </Footer>
        )
      }
    >
      <CoverArt category="village" palette="goldenHour" seed="rules" style={styles.cover} />
      <Text color={colors.muted}>{t('community.rules.introduction')}</Text>
      <ListGroup>
        {RULES.map(({ topic, icon }) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`community.rules.${topic}.title`)}
            subtitle={t(`community.rules.${topic}.text`)}
            style={styles.paragraphRow}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { height: 110, borderRadius: radii.card },
  paragraphRow: { alignItems: 'flex-start', paddingVertical: spacing.gap },
});
