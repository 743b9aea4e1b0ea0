export { MainNavigator as default } from '../../src/features/navigation/navigators';

// Keeps the tabs under a screen that a deep link opens.
export const unstable_settings = { anchor: '(tabs)' };
