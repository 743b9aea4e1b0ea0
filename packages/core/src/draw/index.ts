export * from './calculate-draw';
export * from './conversions';
export * from './format';
export * from './measurement';
export * from './offers';
export * from './syringes';
export * from './water-options';
