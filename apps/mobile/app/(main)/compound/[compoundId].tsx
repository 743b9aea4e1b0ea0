export { CompoundScreen as default } from '../../../src/features/reference/CompoundScreen';
