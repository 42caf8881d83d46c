import { listTripDates } from '@embellie/domain/trip';
import { findWeatherDay } from '@embellie/domain/itinerary';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../../ui/theme.js';
import { DayTab } from './DayTab.js';

const BASE_TAB_WIDTH = 104;

/** The trip's days as tabs. Together they are its forecast strip; `forecast` is `useForecast`'s. */
export function DayTabs({ trip, forecast, selectedIndex, onSelect }) {
  const scrollRef = useRef(null);
  const tabWidth = BASE_TAB_WIDTH * Math.max(1, useWindowDimensions().fontScale);

  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(0, selectedIndex - 1) * (tabWidth + spacing.sm),
    });
  }, [selectedIndex, tabWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {listTripDates(trip).map((date, dayIndex) => (
        <DayTab
          key={date}
          date={date}
          dayIndex={dayIndex}
          width={tabWidth}
          weather={findWeatherDay(forecast.days, date)}
          hasForecast={forecast.days.length > 0}
          isLoading={forecast.isLoading}
          isSelected={dayIndex === selectedIndex}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.page },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.page },
});
