export { TermsScreen as default } from '../../src/features/legal/TermsScreen';
