export { ReferenceScreen as default } from '../../../src/features/reference/ReferenceScreen';
