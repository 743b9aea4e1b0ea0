export { BodyMapScreen as default } from '../../src/features/body-map/BodyMapScreen';
