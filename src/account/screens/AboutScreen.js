import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/splash-icon.png';
import { CREDIT_URLS } from '../../services/creditUrls.js';
import { useServices } from '../../services/ServicesContext.js';
import { Icon } from '../../ui/Icon.js';
import { layout } from '../../ui/layout.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { SectionTitle } from '../../ui/SectionTitle.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';
import { TopicRow } from '../components/TopicRow.js';

const PRIVACY_TOPICS = [
  { topic: 'position', icon: 'crosshairs-gps' },
  { topic: 'account', icon: 'account-lock-outline' },
  { topic: 'contributions', icon: 'image-outline' },
  { topic: 'crashes', icon: 'bug-outline' },
];

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const { contactEmail, linking, errorReporter } = useServices();
  const openUrl = (url) => linking.openUrl(url).catch(errorReporter.report);

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('about.title')} onBack={navigation.goBack} />}
    >
      <View style={layout.row}>
        <Image source={logo} style={styles.logo} />
        <Text color={colors.muted} style={layout.fill}>
          {t('about.tagline')}
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon="email-outline"
          title={t('about.contact')}
          subtitle={contactEmail}
          onPress={() => openUrl(`mailto:${contactEmail}`)}
        />
      </ListGroup>
      <SectionTitle title={t('about.privacyTitle')} />
      <ListGroup>
        {PRIVACY_TOPICS.map(({ topic, icon }) => (
          <TopicRow
            key={topic}
            icon={icon}
            title={t(`about.privacy.${topic}.title`)}
            text={t(`about.privacy.${topic}.text`)}
          />
        ))}
      </ListGroup>
      <SectionTitle title={t('about.creditsTitle')} />
      <ListGroup>
        {Object.entries(CREDIT_URLS).map(([source, url]) => (
          <ListRow
            key={source}
            role="link"
            title={t(`about.credits.${source}.title`)}
            subtitle={t(`about.credits.${source}.text`)}
            trailing={<Icon name="open-in-new" color={colors.muted} />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 64, height: 64 },
});
