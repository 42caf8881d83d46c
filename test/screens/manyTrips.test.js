import { screen, userEvent } from '@testing-library/react-native';
import { renderFirstOfManyTrips } from '../support/tripScreens.js';

describe('removing the third stop with 100 trips of 30 days stored', () => {
  /** Maps each card, day tab, marker and row to its props, which a render always replaces. */
  function collectProps() {
    const texts = screen.getAllByText(/^(Trip \d+|\w{3} \d+|\d+[a-d])$/, {
      includeHiddenElements: true,
    });
    const elements = [...texts, ...screen.getAllByTestId('map-marker')];
    return new Map(elements.map((element) => [element, element.props]));
  }

  test("re-renders only the trip's titles and the stops whose number or leg changes", async () => {
    await renderFirstOfManyTrips();
    const propsBefore = collectProps();

    await userEvent.press(screen.getByLabelText('Remove 0c'));

    const renderedLabels = [...collectProps()]
      .filter(([element, props]) => propsBefore.get(element) !== props)
      .map(([, props]) => props.accessibilityLabel ?? props.children);
    expect(renderedLabels).toEqual(['Trip 0', 'Trip 0', '0b', '0d', 'Day 1, stop 3: 0d']);
  });

  test('stores only that trip and its queue entry', async () => {
    const { services, uid } = await renderFirstOfManyTrips();
    const multiSet = jest.spyOn(services.storage, 'multiSet');

    await userEvent.press(screen.getByLabelText('Remove 0c'));

    const keys = multiSet.mock.calls.flatMap(([pairs]) => pairs.map(([key]) => key));
    expect(keys).toEqual([`embellie/${uid}/trips/trip0`, expect.stringContaining('/writeQueue/')]);
  });
});
