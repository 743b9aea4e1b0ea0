export { NewVialEditor as default } from '../../src/parts/vial-form/NewVialEditor';
