export { EditVialScreen as default } from '../../../../src/features/vial/SavedVialScreens';
