export * from './attribution';
export * from './course-history';
export * from './edits';
export * from './grading';
export * from './occurrences';
export { findPauseAt } from './pauses';
export * from './short-gap';
export { buildTimeline, type CourseTimeline, omitLog } from './timeline';
export * from './window';
