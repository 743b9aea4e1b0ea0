import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchReleaseApp, ONBOARDED_SETTINGS } from './support/release-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
}));

/** Gives the 1 mL syringe a scale of 300 pt, which is 3 pt a unit. */
const DRAWING_WIDTH = 403;

/** The first two events begin and activate the gesture. Each of `positions` is then one update. */
function dragThrough(positions: number[]) {
  const events = [0, 0, ...positions].map((x) => ({ x }));
  return act(async () => fireGestureHandler(getByGestureTestId('plunger-drag'), events));
}

beforeEach(async () => {
  await launchReleaseApp({ path: '/calculator', settings: ONBOARDED_SETTINGS });
  fireEvent.press(await screen.findByRole('radio', { name: 'Dose from units' }));
  fireEvent.changeText(screen.getByLabelText('Vial (mg)'), '10');
  fireEvent.changeText(screen.getByLabelText('Water (mL)'), '3');
  fireEvent.changeText(screen.getByLabelText('Draw (units)'), '10');
  for (const drawing of screen.getAllByTestId('drawing', { includeHiddenElements: true })) {
    fireEvent(drawing, 'layout', { nativeEvent: { layout: { width: DRAWING_WIDTH } } });
  }
});

it('snaps a drag to the nearest line', async () => {
  await dragThrough([32]);
  expect(screen.getByLabelText('Plunger')).toHaveAccessibilityValue({
    text: '20 units on a 1 mL syringe is about 667 mcg',
  });
});

it('plays one haptic for each line that a drag reaches', async () => {
  await dragThrough([1, 5, 6, 7, 12, 13]);
  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

it.each([
  ['increment', '12'],
  ['decrement', '8'],
])('moves one line on the screen reader action %s', (actionName, expectedUnits) => {
  fireEvent(screen.getByLabelText('Plunger'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  expect(screen.getByLabelText('Draw (units)')).toHaveDisplayValue(expectedUnits);
});
