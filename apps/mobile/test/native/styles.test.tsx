import { beforeEach, expect, it } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { Card } from '../../src/ui/Card';
import { Text } from '../../src/ui/Text';
import { FONT_FAMILIES, PALETTES } from '../../src/ui/theme/tokens';
import { enableNativeStyles } from './support/native-styles';

beforeEach(enableNativeStyles);

it.each([
  ['body', FONT_FAMILIES.sans],
  ['bodyStrong', FONT_FAMILIES.sansStrong],
  ['mono', FONT_FAMILIES.mono],
  ['monoStrong', FONT_FAMILIES.monoStrong],
])('sets the %s variant in %s', (variant, fontFamily) => {
  render(<Text variant={variant}>250 mcg</Text>);
  expect(screen.getByText('250 mcg')).toHaveStyle({ fontFamily, fontSize: 16, lineHeight: 23 });
});

it('merges an inline style with the classes', () => {
  render(<Card testID="card" />);
  expect(screen.getByTestId('card')).toHaveStyle({
    borderRadius: 12,
    boxShadow: `0 2px 8px ${PALETTES.light.shadow}`,
  });
});

it('resolves a palette class to its dark value when the color scheme changes', () => {
  render(<Card testID="card" />);
  act(() => colorScheme.set('dark'));
  expect(screen.getByTestId('card')).toHaveStyle({
    backgroundColor: PALETTES.dark.card.toLowerCase(),
  });
});
