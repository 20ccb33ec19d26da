// Applies the pending migrations of graphile-worker and of migrations/. Needs only DATABASE_URL.
import {spawnSync} from 'node:child_process';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import {runMigrations} from 'graphile-worker';

if (!process.env.DATABASE_URL) {
  throw new Error('DATABASE_URL is required');
}

await runMigrations({connectionString: process.env.DATABASE_URL});

const sequelizeCliPath = createRequire(import.meta.url).resolve('sequelize-cli/lib/sequelize');
const {status} = spawnSync(
  process.execPath,
  [sequelizeCliPath, 'db:migrate', '--config', 'src/config/sequelizeCli.cjs'],
  {cwd: fileURLToPath(new URL('../..', import.meta.url)), stdio: 'inherit'},
);
process.exitCode = status ?? 1;
