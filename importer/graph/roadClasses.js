import { EDGE_FLAGS } from '@embellie/domain/routing/cellFormat';
import { LOCAL_LEVEL, NATIONAL_LEVEL, REGIONAL_LEVEL } from '@embellie/domain/routing/cellGrid';
import { MAX_CAR_SPEED_KMH } from '@embellie/domain/routing/travelModes';

const { ramp, motorway, service, ferry } = EDGE_FLAGS;

/**
 * `speedKmh` is a car's speed without a `maxspeed` tag; a class without one is never driven.
 * A factor turns a duration into a cost, to steer each mode towards the ways that suit it.
 */
const DEFAULTS = {
  level: LOCAL_LEVEL,
  flags: 0,
  carFactor: 1,
  footFactor: 1.05,
  allowsCar: true,
  allowsFoot: true,
};
const NATIONAL = { ...DEFAULTS, level: NATIONAL_LEVEL, footFactor: 1.15 };
const REGIONAL = { ...DEFAULTS, level: REGIONAL_LEVEL, footFactor: 1.1 };
const FOOTWAY = { ...DEFAULTS, footFactor: 1 };

export const ROAD_CLASSES = new Map(
  Object.entries({
    motorway: { ...NATIONAL, speedKmh: MAX_CAR_SPEED_KMH, flags: motorway, allowsFoot: false },
    motorway_link: { ...NATIONAL, speedKmh: 60, flags: motorway | ramp, allowsFoot: false },
    trunk: { ...NATIONAL, speedKmh: 90, footFactor: 1.5 },
    trunk_link: { ...NATIONAL, speedKmh: 50, flags: ramp, footFactor: 1.5 },
    primary: { ...NATIONAL, speedKmh: 75 },
    primary_link: { ...NATIONAL, speedKmh: 45 },
    secondary: { ...REGIONAL, speedKmh: 60 },
    secondary_link: { ...REGIONAL, speedKmh: 40 },
    tertiary: { ...REGIONAL, speedKmh: 50, carFactor: 1.05 },
    tertiary_link: { ...REGIONAL, speedKmh: 35, carFactor: 1.05 },
    unclassified: { ...DEFAULTS, speedKmh: 40, carFactor: 1.1 },
    residential: { ...DEFAULTS, speedKmh: 35, carFactor: 1.2 },
    road: { ...DEFAULTS, speedKmh: 30, carFactor: 1.2 },
    living_street: { ...FOOTWAY, speedKmh: 15, carFactor: 1.5 },
    service: { ...DEFAULTS, speedKmh: 20, carFactor: 1.5, flags: service },
    track: { ...FOOTWAY, speedKmh: 15, carFactor: 2, flags: service, allowsCar: false },
    pedestrian: FOOTWAY,
    footway: FOOTWAY,
    path: FOOTWAY,
    steps: { ...FOOTWAY, footFactor: 1.2 },
    cycleway: { ...FOOTWAY, footFactor: 1.1 },
    bridleway: { ...FOOTWAY, footFactor: 1.1 },
  }),
);

export const FERRY_CLASS = { ...NATIONAL, speedKmh: 25, flags: ferry, allowsCar: false };
