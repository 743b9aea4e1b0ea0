export { OnboardingNavigator as default } from '../../src/features/onboarding/OnboardingNavigator';
