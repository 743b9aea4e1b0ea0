import { queryServer } from './postgres';

/** Ends the run with one line, in place of a failure in every test, when PostgreSQL is unavailable. */
export default async function checkPostgres() {
  try {
    await queryServer('SELECT 1');
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
