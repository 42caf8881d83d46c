import { hideSimulator } from '../hideSimulator.js';
import { DESTINATIONS, seedTrip } from '../seedTrip.js';

const MEGABYTE = 1e6;
const VANNES = { lat: 47.6582, lon: -2.7608 };
const DOWNLOAD_TIMEOUT_MS = 180_000;

const findPattern = (preview, key) => new RegExp(`^${preview.t(key, { name: '' }).trim()}`);

async function openOfflineMaps({ openTab, pressButton, t }) {
  await openTab(t('account.profile'));
  await pressButton(new RegExp(t('offline.title')));
}

async function waitForEstimate({ findByRole, t }) {
  await findByRole('button', t('offline.download')).click({
    trial: true,
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}

async function waitForDownload(preview) {
  const button = preview.findByRole('button', findPattern(preview, 'offline.actions.update'));
  await button.waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
}

async function chooseTown({ findByRole, page, pressButton, t }, name) {
  await pressButton(t('offline.town'));
  await page.getByPlaceholder(t('explore.searchTown')).last().fill(name);
  await findByRole('button', new RegExp(`${name}.*, FR`)).waitFor();
}

async function zoomOut({ page, waitUntilIdle }, stepCount) {
  await page.mouse.move(195, 240);
  for (let step = 0; step < stepCount; step += 1) await page.mouse.wheel(0, 300);
  await waitUntilIdle();
}

export const scenes = {
  async download(preview) {
    const { capture, pressButton, t } = preview;
    await preview.open();
    await openOfflineMaps(preview);
    await preview.findByText(/km/).waitFor();
    await preview.page.getByRole('radio', { name: t('offline.levels.standard.label') }).click();
    await waitForEstimate(preview);
    await capture('empty');

    await preview.holdRequests('getOfflinePack/tiles');
    await pressButton(t('offline.download'));
    await capture('downloading');
    await pressButton(findPattern(preview, 'offline.actions.pause'));
    await capture('paused');
    await preview.restoreRequests();
    await pressButton(findPattern(preview, 'offline.actions.resume'));
    await waitForDownload(preview);
    await zoomOut(preview, 1);
    await capture('saved');

    await chooseTown(preview, 'Talloires');
    await capture('town');
    await pressButton(/Talloires.*, FR/);
    await preview.abortRequests('getOfflinePack');
    await pressButton(t('offline.download'));
    await preview.scrollToText(t('offline.problems.connection'));
    await capture('incomplete');
    await pressButton(findPattern(preview, 'offline.actions.delete'));
    await capture('delete');
    await pressButton(t('common.cancel'));

    await preview.abortRequests('demo-embellie');
    await preview.open();
    await preview.waitForText(t('offline.searchNotice'));
    await preview.setOffline();
    await capture('explore');
    await pressButton(/^Château d.Annecy .|^Annecy Castle ./);
    await capture('place');
    await pressButton(t('directions.title'));
    await pressButton(t('directions.start'));
    await hideSimulator(preview);
    await capture('guidance');
    await preview.setOffline(false);
    await preview.open();
    await preview.setOffline();
    await openOfflineMaps(preview);
    await preview.waitForText(t('offline.estimate.problems.offline.title'));
    await capture('noConnection');
  },

  async limits(preview) {
    const { capture, t } = preview;
    await preview.open({ position: VANNES });
    const manifest = { estimatedBytes: 2400 * MEGABYTE, estimatedTileBytes: 0, tileCount: 1 };
    await preview.stubFunction('getAreaManifest', manifest);
    await openOfflineMaps(preview);
    await preview.waitForText(t('offline.estimate.problems.total.title'));
    await capture('overLimit');
    await zoomOut(preview, 8);
    await preview.waitForText(t('offline.estimate.problems.tooLarge.title'));
    await capture('tooLarge');
    await preview.setOffline();
    await preview.pressButton(t('common.back'));
    await preview.openTab(t('explore.title'));
    await preview.pressButton(t('explore.map'));
    await capture('mapNotSaved');
  },

  async trip(preview) {
    const { capture, pressButton, t } = preview;
    await preview.open();
    const { uid } = await preview.signIn();
    const fields = { ...DESTINATIONS.annecy, name: 'Demo 1', radiusKm: 5, dayCount: 1 };
    await seedTrip(uid, { ...fields, startOffset: 2 });
    await preview.open();
    await preview.openTab(t('trips.title'));
    await pressButton(/Demo 1/);
    await preview.scrollToText(t('offline.trip.save'));
    await capture('tripNotSaved');

    await preview.holdRequests('getOfflinePack/tiles');
    await pressButton(new RegExp(t('offline.trip.save')));
    await preview.findByText(/ · \d.* \d+\sM/).waitFor();
    await capture('tripSaving');
    await pressButton(findPattern(preview, 'offline.actions.pause'));
    await preview.restoreRequests();
    await pressButton(findPattern(preview, 'offline.actions.resume'));
    await waitForDownload(preview);
    await capture('tripReady');

    await pressButton(t('common.back'));
    await preview.openTab(t('account.profile'));
    await capture('profile');
    await openOfflineMaps(preview);
    await pressButton(t('offline.trip.chip'));
    await capture('chooseTrip');
    await pressButton(/Demo 1.*5 km/);
    await waitForEstimate(preview);
    await capture('tripSelected');
  },
};
