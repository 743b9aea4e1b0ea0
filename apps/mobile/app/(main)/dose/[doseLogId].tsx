export { EditDoseScreen as default } from '../../../src/features/dose/EditDoseScreen';
