export * from './calendar';
export * from './outcomes';
export * from './regrade';
export { type AdherenceRatio, type AdherenceScore, scoreAdherence } from './score';
export * from './trend';
