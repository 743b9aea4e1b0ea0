import { RECORD_KINDS } from '@drawline/core/records';

export const ALL_TOPICS = [
  ...RECORD_KINDS,
  'progressPhoto',
  'assistantMessage',
  'settings',
  'syncQueue',
  'syncState',
  'healthState',
] as const;

/** A category of stored data that queries and background tasks depend on. */
export type Topic = (typeof ALL_TOPICS)[number];

/** The topics and courses that one transaction changed. */
export class ChangeSet {
  // An undefined course id stands for any course.
  private readonly courseIdsByTopic = new Map<Topic, Set<string | undefined>>();

  /** Omit `courseId` when the change is not limited to one course. */
  addTopic(topic: Topic, courseId?: string): void {
    const courseIds = this.courseIdsByTopic.get(topic) ?? new Set();
    this.courseIdsByTopic.set(topic, courseIds.add(courseId));
  }

  /** With `courseId`, changes limited to other courses are ignored. */
  hasAnyTopic(topics: readonly Topic[], courseId?: string): boolean {
    return topics.some((topic) => {
      const courseIds = this.courseIdsByTopic.get(topic);
      if (!courseIds) return false;
      return courseId === undefined || courseIds.has(courseId) || courseIds.has(undefined);
    });
  }
}
