export * from './contract';
export * from './push-batches';
export * from './record-payload';
export * from './sync-code';
