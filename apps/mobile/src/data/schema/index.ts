export * from './local-tables';
export * from './record-tables';
export * from './sync-tables';
