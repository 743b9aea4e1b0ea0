export * from './dose-link';
