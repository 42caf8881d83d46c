import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TownSearch } from '../../explore/components/TownSearch.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import { selectTrips } from '../../trips/store/tripsSlice.js';
import { describeTrip } from '../../trips/tripText.js';
import { Chip } from '../../ui/Chip.js';
import { ChipRow } from '../../ui/ChipRow.js';
import { OptionSheet } from '../../ui/OptionSheet.js';
import { Sheet } from '../../ui/Sheet.js';
import { FULL_FRAME } from '../selectionFrame.js';

/** Ways to place the rectangle without dragging: the whole view, a town or a trip. */
export function SelectionShortcuts({ selection }) {
  const { t } = useTranslation();
  const format = useFormatters();
  const trips = useSelector(selectTrips);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const tripOptions = trips.map((trip) => ({
    value: trip.id,
    label: trip.name,
    subtitle: describeTrip(trip, { t, format }),
    icon: 'bag-suitcase-outline',
  }));

  function selectTown(town) {
    closeSheet();
    selection.showTown(town);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="fit-to-screen-outline"
          label={t('offline.wholeView')}
          isSelected={selection.frame === FULL_FRAME && !selection.area?.trip}
          onPress={selection.selectWholeView}
        />
        <Chip icon="magnify" label={t('offline.town')} onPress={() => setOpenSheet('town')} />
        {trips.length > 0 && (
          <Chip
            hasMenu
            icon="bag-suitcase-outline"
            label={t('offline.trip.chip')}
            isSelected={Boolean(selection.area?.trip)}
            onPress={() => setOpenSheet('trip')}
          />
        )}
      </ChipRow>
      <Sheet isOpen={openSheet === 'town'} title={t('offline.goToTown')} onClose={closeSheet}>
        <TownSearch autoFocus biasPosition={selection.viewport?.center} onSelect={selectTown} />
      </Sheet>
      <OptionSheet
        isOpen={openSheet === 'trip'}
        title={t('offline.trip.choose')}
        options={tripOptions}
        value={selection.area?.trip?.id}
        onSelect={(tripId) => selection.showTrip(trips.find(({ id }) => id === tripId))}
        onClose={closeSheet}
      />
    </>
  );
}
