export * from './answer-text';
export * from './contract';
export * from './fixed-replies';
