/** What browsers load: the web app under `/app`, and the deletion page. */
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';
import { DELETION_PAGE } from './deletion-page';
import { noSuchRoute } from './errors';

const INLINE_SCRIPT = /<script(?![^>]*\ssrc=)[^>]*>([\s\S]*?)<\/script>/g;
/** The export names these files after their content. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;
const FILE = /\.\w+$/;

function inlineScriptHashes(webDir: string): string[] {
  const html = readFileSync(join(webDir, 'index.html'), 'utf8');
  return [...html.matchAll(INLINE_SCRIPT)].map(
    ([, script = '']) =>
      `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  );
}

const webApp: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  await app.register(staticFiles, {
    root,
    index: false,
    dotfiles: 'allow',
    preCompressed: true,
    cacheControl: false,
    // Both rest on a file's date, which some installers give to every release.
    etag: false,
    lastModified: false,
    setHeaders(response, path) {
      const forever = 'public, max-age=31536000, immutable';
      response.setHeader(
        'cache-control',
        HASHED.test(path) ? forever : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
      // The worker's own folder, `/app/`, would leave out `/app` itself.
      response.setHeader('service-worker-allowed', '/app');
    },
  });

  const sendShell = (reply: FastifyReply) =>
    reply.code(200).sendFile('index.html');
  app.get('/', (_request, reply) => sendShell(reply));
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isScreen = /^(GET|HEAD)$/.test(request.method) && !FILE.test(path);
    return isScreen ? sendShell(reply) : noSuchRoute();
  });
};

export const pages: FastifyPluginAsync<{ webDir: string | null }> = async (
  app,
  { webDir },
) => {
  await app.register(helmet, {
    strictTransportSecurity: false,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'", ...(webDir ? inlineScriptHashes(webDir) : [])],
        // react-native-web and expo-font write style elements as they run.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        fontSrc: ["'self'"],
        connectSrc: ["'self'"],
        workerSrc: ["'self'"],
        manifestSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  app.get('/', (_request, reply) => reply.redirect('/app'));
  app.get('/delete-account', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(DELETION_PAGE),
  );
  if (webDir) await app.register(webApp, { prefix: '/app', root: webDir });
};
