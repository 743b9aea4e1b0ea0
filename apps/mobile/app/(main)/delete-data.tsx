export { DeleteDataScreen as default } from '../../src/features/settings/DeleteDataScreen';
