// Builds whatever is missing or stale in dist/: the `barbershop` executable and the web app.
import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { ROOT, install, run } from './run.mjs';

const NOT_SOURCE = /^(node_modules|dist|test|android|ios|\.expo|expo-env.*)$/;
const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg)$/;

const filesIn = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

const sourcesOf = (workspace) =>
  readdirSync(workspace)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesIn(join(workspace, name)));

async function whenStale(name, workspaces, outputs, build) {
  const hash = createHash('sha256');
  const shared = ['package.json', 'package-lock.json', 'scripts/build.mjs'];
  for (const file of [...shared, ...workspaces.flatMap(sourcesOf)]) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = `dist/.${name}-sources`;
  const built = [stamp, ...outputs].every((path) => existsSync(path));
  if (built && readFileSync(stamp, 'utf8') === digest) return;
  console.error(`Building the ${name}…`);
  await build();
  writeFileSync(stamp, digest);
}

async function buildServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  await build({
    entryPoints: ['server/src/cli.ts'],
    outfile: 'dist/barbershop.mjs',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The package's only dependencies are the two with native code.
    external: [...Object.keys(dependencies), 'pg-native'],
    banner: {
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as requireFor } from 'node:module';",
        'const require = requireFor(import.meta.url);',
      ].join('\n'),
    },
  });
}

function buildWeb() {
  for (const folder of ['mobile/dist/web', 'dist/web']) {
    rmSync(folder, { recursive: true, force: true });
  }
  run('npm run export:web -w mobile');
  for (const file of filesIn('mobile/dist/web')) {
    if (!COMPRESSIBLE.test(file)) continue;
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content));
  }
  cpSync('mobile/dist/web', 'dist/web', { recursive: true });
}

process.chdir(ROOT);
install();
mkdirSync('dist', { recursive: true });
await whenStale(
  'server',
  ['rules', 'server'],
  ['dist/barbershop.mjs'],
  buildServer,
);
await whenStale(
  'web-app',
  ['rules', 'sync', 'mobile'],
  ['dist/web', 'mobile/dist/web'],
  buildWeb,
);
