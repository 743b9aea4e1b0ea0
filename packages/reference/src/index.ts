export * from './catalog';
export type * from './compound-schema';
export * from './descriptions';
export * from './search';
