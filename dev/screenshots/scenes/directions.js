import { offsetCoordinate } from '@embellie/domain/guidance/compass';
import { decodeRouteGeometry } from '@embellie/domain/routing/geometry';
import { decodeTrack } from '@embellie/domain/track';
import { getDatabase } from '../../../functions/shared/firestore.js';
import { callFunction } from '../../backend/functionsClient.js';
import { listTravelFixes } from '../../standIns/listTravelFixes.js';
import { findDemoPlace } from '../findDemoPlace.js';
import { hideSimulator } from '../hideSimulator.js';
import { seedTrip, DESTINATIONS } from '../seedTrip.js';

const ANNECY = { lat: 45.8992, lon: 6.1294 };
const CASTLE = 'Château de Menthon-Saint-Bernard';
const WATERFALL = "Cascade d'Angon";
const TRAIL = 'Tour du mont Veyrier';
const STEP_M = 10;

async function openPlace(preview, name, options) {
  const place = await findDemoPlace(name);
  await preview.open({ link: `embellie://place/${place.id}`, ...options });
  await hideSimulator(preview);
  return place;
}

async function openDirections(preview, name, options) {
  await openPlace(preview, name, options);
  await preview.pressButton(preview.t('directions.title'));
}

/** Routes to the place `name`, and returns a getter of the fix before the last step of a type. */
async function planDrive(name) {
  const { lat, lon } = await findDemoPlace(name);
  const request = { origin: ANNECY, destination: { lat, lon }, travelMode: 'car' };
  const { polyline, steps } = await callFunction('findRoute', request);
  const points = decodeRouteGeometry(polyline);

  function getFixBefore(stepType, distanceM) {
    const { pointIndex } = steps.findLast(({ type }) => type === stepType);
    return listTravelFixes(points.slice(0, pointIndex + 1), STEP_M).at(-1 - distanceM / STEP_M);
  }
  return getFixBefore;
}

export const scenes = {
  async drive(preview) {
    const { capture, moveTo, pressButton, t } = preview;
    const getFixBefore = await planDrive(CASTLE);
    await openDirections(preview, CASTLE);
    await capture('preview');
    await pressButton(t('directions.start'));
    await capture('start');
    await moveTo(getFixBefore('roundabout', 150));
    await capture('roundabout');
    const fix = getFixBefore('turn', 250);
    await moveTo(fix);
    await capture('turn');
    await pressButton(t('directions.mute'));
    await pressButton(t('directions.overview'));
    await capture('overview');
    await pressButton(t('directions.recenter'));
    await moveTo({ accuracyM: 2000 });
    await capture('approximate');
    await preview.holdRequests('findRoute');
    await moveTo({ ...offsetCoordinate(fix, fix.heading + 90, 120), accuracyM: 5 });
    await capture('recalculating');
    await moveTo(getFixBefore('arrive', 0));
    await capture('arrival');
  },

  async finalWalk(preview) {
    const { capture, moveTo, pressButton, t } = preview;
    const getFixBefore = await planDrive(WATERFALL);
    await openDirections(preview, WATERFALL);
    await capture('final-walk-preview');
    await pressButton(t('directions.start'));
    await moveTo(getFixBefore('walk', 120));
    await capture('final-walk');
  },

  async noRoute(preview) {
    const { capture, pressButton, t } = preview;
    await openDirections(preview, 'Stonehenge');
    await capture('no-route');
    await openPlace(preview, CASTLE);
    await preview.waitUntilIdle();
    await preview.setOffline();
    await pressButton(t('directions.title'));
    await capture('offline');
    await pressButton(t('directions.startCompass'));
    await capture('compass');
  },

  async loading(preview) {
    await preview.holdRequests('findRoute');
    await openDirections(preview, CASTLE);
    await preview.capture();
  },

  async location(preview) {
    const { capture, page, pressButton, t } = preview;
    await openDirections(preview, CASTLE, { location: 'denied' });
    await capture('location-denied');
    await openDirections(preview, CASTLE, { location: 'undetermined' });
    await capture('location-undetermined');
    await page.evaluate(() => {
      window.embellieServices.location.watchPosition = (_, onError) => onError(new Error('Off'));
    });
    await pressButton(t('directions.location.allow'));
    await capture('location-off');
  },

  async trail(preview) {
    const { capture, moveTo, pressButton, t } = preview;
    const { id } = await openPlace(preview, TRAIL);
    const { geometry } = (await getDatabase().doc(`trails/${id}`).get()).data();
    const fixes = listTravelFixes(decodeTrack(geometry).flat(), STEP_M);
    await preview.pressText(t('trails.open'));
    await capture('trail-detail');
    await pressButton(t('directions.trail.follow'));
    await capture('trail-approach');
    const fix = fixes[Math.round(fixes.length * 0.3)];
    await moveTo(fix);
    await capture('trail');
    await moveTo(offsetCoordinate(fix, fix.heading + 90, 130));
    await capture('trail-off-track');
    await moveTo(fixes.at(-50));
    await moveTo(fixes.at(-1));
    await capture('trail-finished');
  },

  async simulator(preview) {
    const { page, pressButton, t } = preview;
    const { id } = await findDemoPlace(CASTLE);
    await preview.open({ link: `embellie://place/${id}` });
    await pressButton(t('directions.title'));
    await pressButton(t('directions.start'));
    await pressButton('Simulate travel');
    await page.locator('[role=progressbar][aria-valuenow="3"]').waitFor();
    await pressButton('Leave the route');
    await preview.capture();
  },

  async tripLegs(preview) {
    await preview.open();
    const { uid } = await preview.signIn();
    const trip = await seedTrip(uid, { name: 'Demo 1', startOffset: 2, ...DESTINATIONS.annecy });
    await preview.open();
    await preview.openTab(preview.t('trips.title'));
    await preview.pressText(trip.name);
    await preview.page.getByRole('tab', { name: /\d/ }).nth(1).click();
    await preview.capture('trip-legs');
  },
};
