export * from './outcomes';
export * from './regrade';
export * from './score';
