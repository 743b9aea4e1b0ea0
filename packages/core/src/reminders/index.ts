export * from './notification';
export * from './notification-content';
export * from './notification-id';
export * from './reminder-plan';
