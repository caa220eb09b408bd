// node scripts/bundle.mjs OUTFILE: the server as one executable file.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './run.mjs';

const { dependencies } = JSON.parse(
  readFileSync(join(ROOT, 'package.json'), 'utf8'),
);

await build({
  entryPoints: [join(ROOT, 'server/src/cli.ts')],
  outfile: process.argv[2],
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
