export { buildWebApp as default } from '../../scripts/lib/expo-export';
