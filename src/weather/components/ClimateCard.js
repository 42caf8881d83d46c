import { getCalendarMonth } from '@embellie/domain/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useToday } from '../../services/useToday.js';
import { Card } from '../../ui/Card.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { Text } from '../../ui/Text.js';
import { radii, spacing } from '../../ui/theme.js';
import { describeSeasons } from '../climateText.js';
import { buildClimateRequest, useGetClimateQuery } from '../services/climateApi.js';
import { ClimateChart } from './ClimateChart.js';

/** A place's twelve months, headed by its best season and the months to avoid. */
export function ClimateCard({ place }) {
  const { t } = useTranslation();
  const format = useFormatters();
  const currentMonth = getCalendarMonth(useToday());
  const { currentData, isFetching, error, refetch } = useGetClimateQuery(
    buildClimateRequest(place),
  );

  if (currentData) {
    const { months, firstYear, lastYear } = currentData;
    return (
      <Card style={styles.card}>
        <Text role="heading" variant="bodyStrong">
          {describeSeasons(months, { t, format })}
        </Text>
        <ClimateChart months={months} currentMonth={currentMonth} />
        <Text variant="caption">{t('climate.period', { firstYear, lastYear })}</Text>
      </Card>
    );
  }
  if (isFetching || !error) return <Skeleton height={170} radius={radii.card} />;

  // Place Detail already says that the device is offline, and the query reruns on reconnection.
  if (error.code === 'offline') return null;
  return <ErrorState isCompact title={t('climate.unavailable')} message="" onRetry={refetch} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
