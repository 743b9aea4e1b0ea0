export { ReplaceVialScreen as default } from '../../../../src/features/vial/SavedVialScreens';
