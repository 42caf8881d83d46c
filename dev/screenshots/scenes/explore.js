const VANNES = { lat: 47.6582, lon: -2.7608 };
const OPEN_SEA = { lat: 45.5, lon: -4.5 };

const typeSearch = ({ findByRole, t }, text) =>
  findByRole('searchbox', t('explore.search')).fill(text);

export const scenes = {
  async list({ open, capture, pressButton, scrollBy, t }) {
    await open();
    await capture('list');
    await scrollBy(500);
    await capture('list-scrolled');
    await pressButton(t('explore.filters.type'));
    await pressButton(t('categories.castle'));
    await pressButton(t('categories.lake'));
    await capture('type-filter');
    await pressButton(t('common.done'));
    await pressButton('25 km');
    await capture('distance-filter');
    await pressButton('50 km');
    await pressButton(t('explore.filters.goodWeather'));
    await capture('filtered');
  },

  async weekend({ open, capture, pressButton, t }) {
    await open({ position: VANNES });
    await pressButton(t('common.seeAll'));
    await capture();
  },

  async search(preview) {
    const { open, capture, pressButton, t, waitForText } = preview;
    await open();
    await typeSearch(preview, 'st malo');
    await waitForText(t('explore.furtherAway'));
    await capture('search-results');
    await pressButton(/^Saint-Malo .*, FR$/);
    await capture('searched-town');
    await typeSearch(preview, '');
    await capture('recent-searches');
    await pressButton(t('common.cancel'));
  },

  async map(preview) {
    const { open, capture, page, pressButton, t } = preview;
    await open();
    await pressButton(t('explore.map'));
    await capture('map');
    await page.mouse.move(150, page.viewportSize().height - 130);
    await page.mouse.wheel(1000, 0);
    await capture('map-swiped');
    await page.mouse.move(150, 300);
    await page.mouse.wheel(0, -500);
    await page.mouse.down();
    await page.mouse.move(190, 340, { steps: 4 });
    await page.mouse.up();
    await capture('map-panned');
    await pressButton(t('explore.searchArea'));
    await capture('map-area');
    await typeSearch(preview, 'chateau');
    await capture('map-search');
  },

  async location({ open, capture, findByRole, t }) {
    await open({ location: 'undetermined' });
    await capture('first-run');
    await open({ location: 'denied' });
    await capture('location-denied');
    await findByRole('searchbox', t('explore.searchTown')).fill('sarlat');
    await capture('town-search');
  },

  async states({ open, capture, failFunction, holdRequests, pressButton, setOffline, t }) {
    await open({ position: OPEN_SEA });
    await capture('empty');
    await pressButton(t('explore.map'));
    await capture('map-empty');
    await pressButton(t('explore.list'));
    await setOffline();
    await pressButton(t('explore.filters.popular'));
    await capture('offline');
    await setOffline(false);
    await failFunction('searchPlaces');
    await open();
    await capture('error');
    await holdRequests('searchPlaces');
    await pressButton(t('common.retry'));
    await capture('loading');
  },
};
