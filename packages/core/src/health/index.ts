export * from './health-sync-plan';
