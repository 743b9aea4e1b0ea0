export * from './amount-schema';
export * from './amount-spec';
export * from './decimal';
export * from './dose';
export * from './parse-amount';
export * from './rounding';
