export { NewVialScreen as default } from '../../../src/features/vial/NewVialScreen';
