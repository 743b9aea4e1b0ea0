export { AdherenceScreen as default } from '../../src/features/adherence/AdherenceScreen';
