import { expect, it } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldError } from '../../src/ui/fields/Field';
import { showAlert } from '../../src/ui/overlays/dialog-store';
import { DialogLayer } from '../../src/ui/overlays/DialogLayer';

it('announces a field error', () => {
  render(<FieldError message="Enter a dose." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a dose.');
});

it('announces a dialog', () => {
  render(<DialogLayer>{null}</DialogLayer>);
  act(() => void showAlert({ title: 'Could not save', message: 'Nothing was changed.' }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Could not save\nNothing was changed.',
  );
});
