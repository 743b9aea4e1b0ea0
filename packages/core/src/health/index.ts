export * from './weight-sample';
