export { DisclaimerScreen as default } from '../../src/features/onboarding/DisclaimerScreen';
