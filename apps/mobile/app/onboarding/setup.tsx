export { SetupScreen as default } from '../../src/features/onboarding/SetupScreen';
