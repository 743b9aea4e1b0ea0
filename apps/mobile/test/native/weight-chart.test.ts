import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { buildWeightEntry } from '../support/progress-builders';
import { launchReleaseApp, ONBOARDED_SETTINGS } from './support/release-app';

it('draws one marker per weight once the chart has a width', async () => {
  const weightEntry = [11, 12, 21].map((day) => buildWeightEntry(`2027-01-${day}T12:00:00Z`, 80));
  await launchReleaseApp({
    path: '/progress',
    settings: ONBOARDED_SETTINGS,
    records: [{ weightEntry }],
  });
  const chart = await screen.findByLabelText(/^Weight chart/);
  const [measuredView] = chart.findAll((node) => node.props.onLayout !== undefined);
  fireEvent(measuredView, 'layout', { nativeEvent: { layout: { width: 330 } } });
  expect(chart.findAllByType(Circle)).toHaveLength(3);
});
