/** Collects drizzle-kit's SQL files into one JSON module that Metro can bundle. */
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'src/db/migrations' }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync('src/db/migrations.generated.json', `${JSON.stringify(migrations, null, 2)}\n`);
