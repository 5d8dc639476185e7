// Metro cannot import .sql files, so the generated migrations are bundled as JSON.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const migrationsDirectory = 'src/storage/migrations';

const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);

writeFileSync(`${migrationsDirectory}/statements.json`, `${JSON.stringify(migrations, null, 2)}\n`);
