/** Collects drizzle-kit's SQL files into one JSON module that Metro can bundle. */
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const migrations = readMigrationFiles({ migrationsFolder: 'src/db/migrations' }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync('src/db/migrations.generated.json', `${JSON.stringify(migrations, null, 2)}\n`);
