export * from './agenda';
export * from './counts-as';
export * from './dose-context';
export * from './warnings';
