import {readDatabaseUrl} from './config.js';
import {migrateDatabase} from './database/migrateDatabase.js';

try {
  const migrations = await migrateDatabase(readDatabaseUrl(process.env));
  console.log(`Applied ${migrations.length} migrations.`);
} catch (error) {
  console.error(`Migration failed: ${error.message}`);
  process.exit(1);
}
