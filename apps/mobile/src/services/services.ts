import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Sqlite } from './sqlite';

/** Every external dependency of the app. An entry point builds them and passes them to `Root`. */
export interface Services {
  sqlite: Sqlite;
  clock: Clock;
  createUuid: () => string;
  /** Null in a build without store billing. */
  billing: Billing | null;
}
