import { eq, max } from 'drizzle-orm';
import type { Orm } from '../database/database';
import { courses, vials } from '../schema';
import { getVialName } from '../vial-name';

export interface NamedCourse {
  id: string;
  /** The name of the newest vial. */
  name: string;
}

/** Reads every course that has a vial, including archived ones, oldest first. */
export async function readNamedCourses(orm: Orm): Promise<NamedCourse[]> {
  // SQLite takes the bare columns from the row that has the maximum.
  const rows = await orm
    .select({
      id: vials.courseId,
      compoundId: vials.compoundId,
      customName: vials.customName,
      createdAt: max(vials.createdAt),
    })
    .from(vials)
    .leftJoin(courses, eq(courses.id, vials.courseId))
    .groupBy(vials.courseId)
    .orderBy(courses.setUpAt, vials.courseId);
  return rows.map((row) => ({ id: row.id, name: getVialName(row) }));
}
