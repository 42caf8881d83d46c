import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../ui/theme.js';
import { CarouselCard } from './CarouselCard.js';

const CARD_WIDTH_RATIO = 0.82;
const SCROLL_IDLE_MS = 120;

/** Result cards that scroll to `selectedPlace`, and call `onSelect` when a swipe settles. */
export function ResultCarousel({ places, selectedPlace, onSelect, onOpen, onEndReached }) {
  const windowWidth = useWindowDimensions().width;
  const cardWidth = Math.round(windowWidth * CARD_WIDTH_RATIO);
  const stride = cardWidth + spacing.gap;
  const selectedIndex = places.indexOf(selectedPlace);
  const listRef = useRef(null);
  const idleTimerRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: selectedIndex * stride, animated: false });
  }, [selectedIndex, stride]);
  useEffect(() => () => clearTimeout(idleTimerRef.current), []);

  // A pause in scrolling also covers screen readers and slow drags, which have no momentum.
  function handleScroll({ nativeEvent }) {
    const place = places[Math.round(nativeEvent.contentOffset.x / stride)];
    clearTimeout(idleTimerRef.current);
    if (!place || place === selectedPlace) return;
    idleTimerRef.current = setTimeout(() => onSelect(place), SCROLL_IDLE_MS);
  }

  return (
    <FlatList
      ref={listRef}
      testID="explore-carousel"
      horizontal
      data={places}
      renderItem={({ item }) => (
        <View style={{ width: stride }}>
          <CarouselCard
            place={item}
            width={cardWidth}
            isSelected={item === selectedPlace}
            onPress={onOpen}
          />
        </View>
      )}
      getItemLayout={(_, index) => ({ index, length: stride, offset: index * stride })}
      initialNumToRender={2}
      windowSize={5}
      snapToInterval={stride}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      onScroll={handleScroll}
      onEndReached={onEndReached}
      contentContainerStyle={[styles.cards, { paddingRight: windowWidth - stride - spacing.page }]}
    />
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'flex-end', paddingLeft: spacing.page },
});
