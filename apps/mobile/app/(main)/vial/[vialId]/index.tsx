export { VialScreen as default } from '../../../../src/features/vial/VialScreen';
