// Copies the SQL files that drizzle-kit generated into one JSON module that the app can import.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const scripts = readMigrationFiles({ migrationsFolder: 'drizzle' }).map(({ sql }) => sql.join(''));
writeFileSync('src/data/database/migrations.json', `${JSON.stringify(scripts, null, 2)}\n`);
