export * from './weight-chart';
export * from './weight-units';
