export { EnterSyncCodeScreen as default } from '../../src/features/sync/EnterSyncCodeScreen';
