import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionTitle } from '../../ui/SectionTitle.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { radii, spacing } from '../../ui/theme.js';
import { useWeekendPlaces } from '../hooks/useWeekendPlaces.js';
import { WEEKEND_CARD_WIDTH, WeekendCard } from './WeekendCard.js';

const CARD_COUNT = 6;

/** The "Best this weekend" cards of a search; nothing when the weather is unknown. */
export function WeekendPicks({ parameters, onPlacePress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { places, isLoading } = useWeekendPlaces(parameters);
  const openAll = () => navigation.navigate('Weekend', { parameters });
  if (places.length === 0 && !isLoading) return null;

  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('explore.weekend.title')}
        actionLabel={t('common.seeAll')}
        onAction={openAll}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.cards}
      >
        {places.length === 0 &&
          Array.from({ length: CARD_COUNT }, (_, index) => (
            <Skeleton key={index} width={WEEKEND_CARD_WIDTH} height={157} radius={radii.card} />
          ))}
        {places.slice(0, CARD_COUNT).map((place) => (
          <WeekendCard key={place.id} place={place} onPress={onPlacePress} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  scroll: { marginHorizontal: -spacing.page },
  cards: { gap: spacing.gap, paddingHorizontal: spacing.page },
});
