// Makes a web export installable and able to start offline.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const LINKS =
  '<link rel="manifest" href="/app/manifest.webmanifest" />' +
  '<link rel="apple-touch-icon" href="/app/icon.png" />';

export async function addServiceWorker(webDir) {
  const page = join(webDir, 'index.html');
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('</head>', `${LINKS}</head>`),
  );
  copyFileSync(
    new URL('../assets/icon.png', import.meta.url),
    join(webDir, 'icon.png'),
  );
  const { warnings } = await generateSW({
    swDest: join(webDir, 'sw.js'),
    globDirectory: webDir,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', 'notification-tap.js', '**/*.{map,br,gz}'],
    modifyURLPrefix: { '': '/app/' },
    // These are named after their content, so the browser's own copy will do.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: '/app/index.html',
    // The scope `/app` is a prefix of the API's `/appointments` too.
    navigateFallbackAllowlist: [/^\/app([/?]|$)/],
    importScripts: ['notification-tap.js'],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
    mode: 'production',
  });
  // A file left out would be missing offline.
  if (warnings.length) throw new Error(warnings.join('\n'));
}
