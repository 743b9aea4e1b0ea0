export * from './changed-fields';
export * from './expiry';
export * from './level';
export * from './pause-interval';
export * from './schedule-change';
export * from './supply';
export * from './vial-in-use';
export * from './vial-state';
