export * from './contract';
export * from './fixed-replies';
