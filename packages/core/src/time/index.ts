export * from './calendar-date';
export * from './clock-time';
export * from './duration';
export * from './local-day';
export * from './time-zone';
export * from './utc-offset';
