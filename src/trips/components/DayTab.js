import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { Card } from '../../ui/Card.js';
import { Text } from '../../ui/Text.js';
import { getDayColor, radii, spacing } from '../../ui/theme.js';
import { DayForecast } from './DayForecast.js';

export const DayTab = memo(function DayTab({ date, dayIndex, width, ...props }) {
  const { isSelected, onSelect, ...forecast } = props;
  const { formatDate } = useFormatters();

  return (
    <Card
      role="tab"
      isSelected={isSelected}
      onPress={() => onSelect(dayIndex)}
      style={[styles.tab, { width }]}
    >
      <View style={styles.title}>
        <View style={[styles.dot, { backgroundColor: getDayColor(dayIndex).fill }]} />
        <Text variant="label">{formatDate(date, 'weekdayDay')}</Text>
      </View>
      <DayForecast date={date} {...forecast} />
    </Card>
  );
});

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  dot: { width: 10, height: 10, borderRadius: radii.round },
});
