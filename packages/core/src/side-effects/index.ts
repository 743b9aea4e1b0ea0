export * from './dose-link';
export * from './severity';
