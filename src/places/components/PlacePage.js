import { getLocalizedName } from '@embellie/domain/languages';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AddPhotoButton } from '../../community/components/photos/AddPhotoButton.js';
import { PlaceHero } from '../../community/components/photos/PlaceHero.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import { layout } from '../../ui/layout.js';
import { StatusBarShade } from '../../ui/StatusBarShade.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { PlaceActions } from './PlaceActions.js';
import { PlaceHeading } from './PlaceHeading.js';
import { PlaceSections } from './PlaceSections.js';
import { PlaceTopBar } from './PlaceTopBar.js';

const COVER_HEIGHT = 236;

/** The layout of Place Detail. `notice` goes between the heading and the sections. */
export function PlacePage({ place, notice, onBack }) {
  const { language } = useFormatters();
  const coverHeight = COVER_HEIGHT + useSafeAreaInsets().top;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  return (
    <View style={styles.page}>
      <Animated.ScrollView keyboardShouldPersistTaps="handled" onScroll={handleScroll}>
        <PlaceHero place={place} height={coverHeight} />
        <View style={[layout.page, styles.body]}>
          <PlaceHeading place={place} />
          {notice}
          <PlaceSections place={place} />
        </View>
      </Animated.ScrollView>
      <PlaceActions place={place} />
      <StatusBarShade />
      <PlaceTopBar
        title={getLocalizedName(place, language)}
        scrollOffset={scrollOffset}
        coverHeight={coverHeight}
        onBack={onBack}
      >
        <AddPhotoButton place={place} />
      </PlaceTopBar>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  body: {
    marginTop: -radii.card,
    paddingTop: spacing.page,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
});
