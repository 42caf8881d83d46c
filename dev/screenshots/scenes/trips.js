import { getDate } from '../../getDate.js';
import { pressCalendarDate } from '../../preview/pressCalendarDate.js';
import { DESTINATIONS } from '../seedTrip.js';
import { openTrip, openTrips } from '../tripScenes.js';

const GULF_TRIP = { name: 'Golfe du Morbihan', startOffset: 8 };
const LONG_TRIP_NAME = 'Demo 1 : tour du golfe du Morbihan et de la presqu’île de Rhuys';
const DRY_DAY = { tMin: 12, tMax: 22, windKmh: 12, precipMm: 0, uvMax: 5, code: 1 };
const WET_DAY = { ...DRY_DAY, tMax: 16, precipMm: 9, uvMax: 2, code: 63 };

function createForecastDays(wetOffsets) {
  return Array.from({ length: 16 }, (_, offset) => ({
    ...(wetOffsets.includes(offset) ? WET_DAY : { ...DRY_DAY, code: offset % 3 }),
    date: getDate(offset),
  }));
}

function stubForecast(preview, wetOffsets = [2, 9]) {
  const forecast = { days: createForecastDays(wetOffsets), fetchedAt: Date.now() };
  return preview.stubFunction('getForecast', { ...forecast, utcOffsetSeconds: 0 });
}

async function chooseMenuItem({ pressButton, t }, itemName) {
  await pressButton(t('trips.menu.title'));
  await pressButton(t(`trips.menu.${itemName}`));
}

/** Matches a label that ends with a place's name. */
const matchStopLabel = ({ t }, key) => new RegExp(`^${t(key, { name: '' })}`);

export const scenes = {
  async list(preview) {
    await stubForecast(preview);
    await openTrips(preview, [
      { name: 'Côte d’Émeraude', startOffset: -1, ...DESTINATIONS.saintMalo },
      GULF_TRIP,
      { name: 'Lac d’Annecy', startOffset: -60, ...DESTINATIONS.annecy },
      { name: 'Paris', startOffset: -30, ...DESTINATIONS.paris },
    ]);
    await preview.waitForText(GULF_TRIP.name);
    await preview.capture('list');
    await preview.setOffline();
    await preview.capture('list-offline');
  },

  async listStates(preview) {
    await preview.open();
    await preview.openTab(preview.t('trips.title'));
    await preview.capture('signed-out');
    await preview.signIn();
    await preview.openTab(preview.t('trips.title'));
    await preview.capture('empty');
    await preview.holdRequests('firestore');
    await preview.open();
    await preview.openTab(preview.t('trips.title'));
    await preview.capture('list-loading');
    await preview.waitForText(preview.t('common.error.title'));
    await preview.capture('list-error');
  },

  async wizard(preview) {
    const { capture, pressButton, t } = preview;
    await stubForecast(preview);
    await openTrips(preview);
    await pressButton(t('trips.newTrip'));
    await capture('wizard-destination');
    await preview.findByLabel(t('trips.form.searchTown')).fill('vannes');
    await preview.waitForText('Vannes');
    await capture('wizard-search');
    await preview.page
      .getByRole('button', { name: /Vannes/ })
      .first()
      .click();
    await pressCalendarDate(preview, getDate(8));
    await pressCalendarDate(preview, getDate(10));
    await capture('wizard-dates');
    await pressButton(t('trips.wizard.continueWithDays', { count: 3 }));
    await capture('wizard-preferences');
    await pressButton(t('common.close'));
    await capture('wizard-discard');
    await pressButton(t('trips.discard.cancel'));
    await pressButton(t('trips.wizard.plan'));
    await preview.findByRole('button', t('trips.menu.title')).waitFor();
    await capture('detail-new');
  },

  async detail(preview) {
    const { capture, pressButton, t } = preview;
    await stubForecast(preview);
    await openTrip(preview, { ...GULF_TRIP, forecastDays: createForecastDays([10]) });
    await capture('detail');
    await pressButton(t('trips.offer.preview'));
    await capture('offer-preview');
    await pressButton(t('trips.offer.decline'));
    await pressButton(matchStopLabel(preview, 'trips.stop.move'));
    await capture('move-stop');
    await pressButton(t('common.close'));
    await pressButton(matchStopLabel(preview, 'trips.stop.remove'));
    await preview.scrollBy(600);
    await capture('suggestions');
    await pressButton(t('map.expand'));
    await capture('map');
  },

  async editing(preview) {
    const { capture, pressButton, t } = preview;
    await openTrip(preview, {
      name: 'Annecy',
      startOffset: 20,
      dayCount: 7,
      ...DESTINATIONS.annecy,
    });
    await capture('detail-beyond-forecast');
    await pressButton(t('trips.menu.title'));
    await capture('menu');
    await pressButton(t('trips.menu.regenerate'));
    await capture('regenerate');
    await pressButton(t('common.cancel'));
    await chooseMenuItem(preview, 'edit');
    await pressCalendarDate(preview, getDate(20));
    await pressCalendarDate(preview, getDate(22));
    await capture('edit');
    await pressButton(t('common.save'));
    await capture('edit-shorten');
  },

  async detailStates(preview) {
    const remoteArea = { destName: 'Ouessant', destLat: 48.46, destLon: -5.09, radiusKm: 5 };
    await preview.failFunction('getForecast');
    await openTrips(preview, [GULF_TRIP, { name: 'Ouessant', startOffset: 1, ...remoteArea }]);
    await preview.pressText('Ouessant');
    await preview.capture('detail-no-places');
    await preview.pressButton(preview.t('common.back'));
    await preview.setOffline();
    await preview.pressText(GULF_TRIP.name);
    await preview.capture('detail-offline');
  },

  async longName(preview) {
    await stubForecast(preview);
    await openTrips(preview, [{ ...GULF_TRIP, name: LONG_TRIP_NAME, dayCount: 12 }]);
    await preview.waitForText(LONG_TRIP_NAME);
    await preview.capture('list-long-name');
    await preview.pressText(LONG_TRIP_NAME);
    await preview.capture('detail-long-name');
    await chooseMenuItem(preview, 'delete');
    await preview.capture('delete');
  },

  async missing(preview) {
    await openTrips(preview);
    await preview.page.evaluate(() => window.embellieServices.notifications.tapReminder('deleted'));
    await preview.waitForText(preview.t('trips.missing.title'));
    await preview.capture();
  },

  async addToTrip(preview) {
    await stubForecast(preview, [8]);
    await openTrips(preview, [
      GULF_TRIP,
      { name: 'Annecy', startOffset: 20, ...DESTINATIONS.annecy },
    ]);
    await preview.pressText(GULF_TRIP.name);
    await preview.pressButton(/ · \d+([.,]\d)? k?m$/);
    await preview.pressButton(preview.t('trips.add.title'));
    await preview.capture('add-to-trip');
  },
};
