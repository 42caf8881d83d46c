import { STEP_TYPES, TURN_DIRECTIONS } from '@embellie/domain/routing/manoeuvres';

import { createI18n } from '../i18n/createI18n.js';
import { describeAnnouncement, describeFollowingStep, describeStep } from './instructions.js';

const translators = { en: createI18n('en').t, fr: createI18n('fr').t };
const createStep = (fields) => ({ direction: 'straight', streetName: '', bearing: 90, ...fields });
const LEFT_TURN = createStep({ type: 'turn', direction: 'left', streetName: 'Rue Royale' });

test.each(['en', 'fr'])('words every type and direction in %s', (language) => {
  const actions = STEP_TYPES.flatMap((type) =>
    TURN_DIRECTIONS.map(
      (direction) => describeStep(translators[language], createStep({ type, direction })).action,
    ),
  );

  expect(actions.filter((action) => /directions\.|\{\{/.test(action))).toEqual([]);
});

test.each([
  ['en', 1, 'At the roundabout, take the 1st exit'],
  ['en', 2, 'At the roundabout, take the 2nd exit'],
  ['en', 4, 'At the roundabout, take the 4th exit'],
  ['fr', 1, 'Au rond-point, prenez la première sortie'],
  ['fr', 3, 'Au rond-point, prenez la 3e sortie'],
])('words in %s the roundabout exit %d', (language, exitNumber, expected) => {
  const step = createStep({ type: 'roundabout', exitNumber });
  expect(describeStep(translators[language], step).action).toBe(expected);
});

test.each([
  ['en', 100, 'In 100 metres, turn left onto Rue Royale'],
  ['en', null, 'Turn left onto Rue Royale'],
  ['fr', 100, 'Dans 100 mètres, tournez à gauche sur Rue Royale'],
])('announces in %s a turn at the distance %s', (language, distanceM, expected) => {
  const announcement = { step: LEFT_TURN, distanceM };
  expect(describeAnnouncement(translators[language], announcement)).toBe(expected);
});

test.each([
  [200, 'turn left'],
  [2000, 'straight on for 2000 m'],
])('after a step of %d m, the "Then" chip says "%s"', (distanceM, expected) => {
  const steps = [createStep({ type: 'turn', distanceM }), LEFT_TURN];
  const formatLength = (metres) => `${metres} m`;

  expect(describeFollowingStep(translators.en, { steps, stepIndex: 0, formatLength }).text).toBe(
    expected,
  );
});
