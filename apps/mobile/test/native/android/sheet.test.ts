import { beforeEach, expect, it } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { showAlert, useDialogStore } from '../../../src/ui/overlays/dialog-store';
import { launchReleaseApp, ONBOARDED_SETTINGS } from '../support/release-app';

beforeEach(async () => {
  useDialogStore.setState({ requests: [] });
  await launchReleaseApp({ path: '/progress', settings: ONBOARDED_SETTINGS });
  fireEvent.press(await screen.findByRole('button', { name: 'Add weight' }));
  fireEvent.changeText(screen.getByLabelText(/^Weight \(/), '80');
  await act(async () => router.push('/dose/new'));
});

it('shows a dialog on a route that was pushed over an open sheet', () => {
  act(() => void showAlert({ title: 'Could not save', message: 'Nothing was changed.' }));
  expect(screen.getByText('Could not save')).toBeVisible();
});

it('restores the sheet with its input when the route is popped', async () => {
  await act(async () => router.back());
  expect(screen.getByLabelText(/^Weight \(/)).toHaveDisplayValue('80');
});
