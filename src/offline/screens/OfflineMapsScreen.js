import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../ui/Banner.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { SectionTitle } from '../../ui/SectionTitle.js';
import { colors, spacing } from '../../ui/theme.js';
import { AreaPicker } from '../components/AreaPicker.js';
import { AreaRow } from '../components/AreaRow.js';
import { SelectionShortcuts } from '../components/SelectionShortcuts.js';
import { StorageCard } from '../components/StorageCard.js';
import { useAreaEstimate } from '../hooks/useAreaEstimate.js';
import { useAreaSelection } from '../hooks/useAreaSelection.js';
import { selectAreas } from '../store/areasSlice.js';

export function OfflineMapsScreen({ navigation }) {
  const { t } = useTranslation();
  const areas = useSelector(selectAreas);
  const selection = useAreaSelection();
  const estimate = useAreaEstimate(selection.area);
  const scrollRef = useRef(null);
  const listTopRef = useRef(0);
  // On a small screen, the progress of a new download would be out of view.
  const showList = () => scrollRef.current.scrollTo({ y: listTopRef.current, animated: false });

  function showArea(area) {
    selection.showArea(area);
    scrollRef.current.scrollTo({ y: 0 });
  }

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('offline.title')} onBack={navigation.goBack} />}
    >
      <SelectionShortcuts selection={selection} />
      <AreaPicker selection={selection} estimate={estimate} onDownload={showList} />
      <StorageCard
        addedBytes={estimate.isListed ? 0 : estimate.addedBytes}
        isOverLimit={Boolean(estimate.exceededLimit)}
      />
      <View
        style={styles.list}
        onLayout={({ nativeEvent }) => (listTopRef.current = nativeEvent.layout.y)}
      >
        <SectionTitle title={t('offline.savedAreas')} />
        {areas.map((area) => (
          <AreaRow key={area.id} area={area} onPress={showArea} />
        ))}
        {areas.length === 0 && (
          <Banner
            icon="airplane"
            iconColor={colors.link}
            title={t('offline.empty.title')}
            message={t('offline.empty.message')}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
