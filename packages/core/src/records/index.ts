export * from './derived-id';
export * from './local-records';
export * from './settings';
export * from './synced-records';
