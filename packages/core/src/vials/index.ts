export * from './expiry';
export * from './level';
export * from './supply';
export * from './vial-in-use';
export * from './vial-state';
