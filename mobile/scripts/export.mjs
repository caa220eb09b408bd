// Usage: node scripts/export.mjs web|native [outDir] [flags for expo export]
import { spawnSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { addServiceWorker } from './service-worker.mjs';

const FLAGS = {
  web: ['--platform', 'web'],
  // Hermes ships no compiler for Linux on Arm.
  native: ['--platform', 'ios', '--platform', 'android', '--no-bytecode'],
};

const project = fileURLToPath(new URL('..', import.meta.url));
const [target, outDir, ...extra] = process.argv.slice(2);
const destination = outDir
  ? resolve(process.env.INIT_CWD ?? '.', outDir)
  : join(project, 'dist', target);

// Expo writes only inside the project, and a failed build must not replace a good one.
const staging = join(project, 'dist', `.staging-${process.pid}`);
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(
  process.execPath,
  [expo, 'export', ...FLAGS[target], '--output-dir', staging, ...extra],
  {
    cwd: project,
    stdio: 'inherit',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);

if (status === 0) {
  if (target === 'web') await addServiceWorker(staging);
  rmSync(join(destination, '_expo'), { recursive: true, force: true });
  cpSync(staging, destination, { recursive: true });
}
rmSync(staging, { recursive: true, force: true });
process.exitCode = status ?? 1;
