// Runs the server's tests on a throwaway PostgreSQL cluster on loopback.
// Arguments replace the default ones for vitest.
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fromRoot } from './run.mjs';

const DEBIAN_ROOT = '/usr/lib/postgresql';

/** Debian keeps the server's programs off PATH. */
function program(name) {
  if (!existsSync(DEBIAN_ROOT)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_ROOT).map(Number));
  return join(DEBIAN_ROOT, `${newest}`, 'bin', name);
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
const nobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
const owner = process.getuid() === 0 && {
  uid: nobody('-u'),
  gid: nobody('-g'),
};

const folder = mkdtempSync(join(tmpdir(), 'reef-postgres-'));
if (owner) chownSync(folder, owner.uid, owner.gid);
const postgres = (name, ...args) =>
  execFileSync(program(name), ['-D', 'data', ...args], {
    ...owner,
    cwd: folder,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

// Ctrl-C ends vitest, and this script then stops the cluster.
process.on('SIGINT', () => {});
try {
  const [port, password] = [await freePort(), randomUUID()];
  writeFileSync(join(folder, 'password'), password);
  postgres(
    'initdb',
    '--username=reef',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -c fsync=off -c max_connections=200`;
  postgres('pg_ctl', 'start', '--log=log', '-o', options);
  try {
    const args =
      process.argv.length > 2 ? process.argv.slice(2) : ['server/src'];
    const vitest = fromRoot('node_modules/vitest/vitest.mjs');
    const TEST_DATABASE_URL = `postgres://reef:${password}@127.0.0.1:${port}/postgres`;
    const { status } = spawnSync(process.execPath, [vitest, 'run', ...args], {
      cwd: fromRoot(''),
      stdio: 'inherit',
      env: { ...process.env, TEST_DATABASE_URL },
    });
    process.exitCode = status ?? 1;
  } finally {
    postgres('pg_ctl', 'stop', '--mode=immediate');
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
