// `npm run phone`: the demo, and Expo's dev server pointed at it, for a phone on this network.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT } from './run.mjs';

const host =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!host) {
  console.error('This machine is on no network that a phone could join.');
  process.exit(1);
}

const children = [];
const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

function start(args, { env, ...options }) {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...env },
    ...options,
  });
  children.push(child);
  void once(child, 'exit').then(([code]) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
  return child;
}

const demo = start(['--import', 'tsx', 'server/src/demo/main.ts'], {
  cwd: ROOT,
  env: { HOST: host },
  stdio: ['ignore', 'pipe', 'inherit'],
});

createInterface(demo.stdout).on('line', (line) => {
  console.log(line);
  const url = /running at (\S+)/.exec(line)?.[1];
  if (!url) return;
  const expo = join(ROOT, 'node_modules/expo/bin/cli');
  start([expo, 'start', ...process.argv.slice(2)], {
    cwd: join(ROOT, 'mobile'),
    env: {
      EXPO_PUBLIC_SERVER_URL: url,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'inherit',
  });
});
