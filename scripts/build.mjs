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

function whenStale(name, workspaces, outputs, build) {
  const hash = createHash('sha256');
  const shared = ['package.json', 'package-lock.json', ...filesIn('scripts')];
  for (const file of [...shared, ...workspaces.flatMap(sourcesOf)]) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = `dist/.${name}-sources`;
  const built = [stamp, ...outputs].every((path) => existsSync(path));
  if (built && readFileSync(stamp, 'utf8') === digest) return;
  console.error(`Building the ${name}…`);
  build();
  writeFileSync(stamp, digest);
}

const buildServer = () => run('node scripts/bundle.mjs dist/barbershop.mjs');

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
whenStale('server', ['rules', 'server'], ['dist/barbershop.mjs'], buildServer);
whenStale(
  'web-app',
  ['rules', 'sync', 'mobile'],
  ['dist/web', 'mobile/dist/web'],
  buildWeb,
);
