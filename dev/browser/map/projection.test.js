import {
  convertScreenToWorld,
  convertWorldToScreen,
  fitCameraToCoordinates,
  NO_PADDING,
  toWorld,
  transformCamera,
} from './projection.js';

const FRAME = { width: 400, height: 800, padding: NO_PADDING };
const CAMERA = { x: 0.5, y: 0.5, zoom: 10, heading: 0 };

test('shows east at the top when the heading is 90 degrees', () => {
  const point = convertWorldToScreen({ ...CAMERA, heading: 90 }, FRAME, { x: 0.501, y: 0.5 });

  expect(point.x).toBeCloseTo(200);
  expect(point.y).toBeCloseTo(137.856);
});

test('keeps the point under the cursor still while zooming', () => {
  const cursor = { x: 30, y: 700 };
  const zoomedCamera = transformCamera(CAMERA, FRAME, { from: cursor, to: cursor, zoom: 12 });

  const point = convertWorldToScreen(
    zoomedCamera,
    FRAME,
    convertScreenToWorld(CAMERA, FRAME, cursor),
  );

  expect(point).toEqual({ x: expect.closeTo(30), y: expect.closeTo(700) });
});

test('fits coordinates inside the padding', () => {
  const frame = { ...FRAME, padding: { ...NO_PADDING, bottom: 300 } };
  const southPoint = { latitude: 45, longitude: 6 };
  const camera = fitCameraToCoordinates(frame, [southPoint, { latitude: 46, longitude: 6.1 }]);

  expect(convertWorldToScreen(camera, frame, toWorld(southPoint)).y).toBeCloseTo(500);
});
