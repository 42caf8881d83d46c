import { countTripDays } from '@embellie/domain/trip';
import { findRearrangement } from '@embellie/domain/tripPlanning';
import { arrangeDays } from '@embellie/domain/tripStops';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { useToday } from '../../../services/useToday.js';
import { Banner } from '../../../ui/Banner.js';
import { Button } from '../../../ui/Button.js';
import { layout } from '../../../ui/layout.js';
import { Sheet } from '../../../ui/Sheet.js';
import { getConditionIcon } from '../../../weather/conditionIcons.js';
import { useUndoableEdit } from '../../hooks/useUndoableEdit.js';
import { offerDeclined, selectDeclinedDates } from '../../store/declinedOffersSlice.js';
import { DayPreview } from './DayPreview.js';

const DAYS_PER_WEEK = 7;

/** Offers to move outdoor stops off a wet day. Nothing changes until the preview is accepted. */
export function RearrangementOffer({ trip, forecastDays }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useDispatch();
  const today = useToday();
  const editWithUndo = useUndoableEdit(trip.id);
  const declinedDates = useSelector((state) => selectDeclinedDates(state, trip.id));
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const offer = useMemo(() => {
    const openDays = forecastDays.filter(({ date }) => !declinedDates?.includes(date));
    return findRearrangement(trip, { forecastDays: openDays, today });
  }, [trip, forecastDays, declinedDates, today]);
  if (!offer) return null;

  const { type, wetDay, dryDay } = offer;
  // A weekday alone is ambiguous in a trip longer than a week.
  const dateStyle = countTripDays(trip) > DAYS_PER_WEEK ? 'weekdayDay' : 'weekday';
  const title = t(`trips.offer.${type}.title`, {
    wetDay: formatDate(wetDay.date, dateStyle),
    dryDay: formatDate(dryDay.date, dateStyle),
  });

  function acceptOffer() {
    setIsPreviewOpen(false);
    editWithUndo((current) => arrangeDays(current, [wetDay, dryDay]), t('trips.offer.applied'));
  }

  function declineOffer() {
    setIsPreviewOpen(false);
    dispatch(offerDeclined({ tripId: trip.id, date: wetDay.date }));
  }

  return (
    <>
      <Banner
        {...getConditionIcon(wetDay.weather.code)}
        title={title}
        message={t('trips.offer.benefit')}
        action={<Button label={t('trips.offer.preview')} onPress={() => setIsPreviewOpen(true)} />}
      />
      <Sheet
        isOpen={isPreviewOpen}
        title={t('trips.offer.previewTitle')}
        onClose={() => setIsPreviewOpen(false)}
        footer={
          <>
            <Button
              variant="secondary"
              label={t('trips.offer.decline')}
              onPress={declineOffer}
              style={layout.grow}
            />
            <Button
              label={t(`trips.offer.${type}.accept`)}
              onPress={acceptOffer}
              style={layout.grow}
            />
          </>
        }
      >
        {[wetDay, dryDay]
          .sort((a, b) => a.dayIndex - b.dayIndex)
          .map((day) => (
            <DayPreview key={day.date} trip={trip} day={day} />
          ))}
      </Sheet>
    </>
  );
}
