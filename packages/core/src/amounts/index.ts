export * from './amount-schema';
export * from './amount-spec';
export * from './decimal';
export * from './parse-amount';
export * from './rounding';
