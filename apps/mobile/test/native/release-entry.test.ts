import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchReleaseApp, ONBOARDED_SETTINGS } from './support/release-app';
it('starts', async () => {
  await launchReleaseApp({ settings: ONBOARDED_SETTINGS });
  expect(await screen.findAllByText('Add your first vial')).not.toHaveLength(0);
});
