// Installs the product outside the checkout, from its tarball and from a git
// URL (the last commit), and uses each as a keeper would. It takes minutes:
// `node scripts/check-install.mjs tarball` does one alone.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { fromRoot } from './run.mjs';

const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, stdio: 'inherit' });

const SOURCES = {
  tarball(folder) {
    npm(fromRoot(''), 'pack', '--loglevel=warn', '--pack-destination', folder);
    return join(folder, readdirSync(folder)[0]);
  },
  git: () => `git+${pathToFileURL(fromRoot(''))}`,
};

async function exercise(url) {
  const page = await fetch(`${url}/settings`, {
    headers: { accept: 'text/html' },
  });
  const script = /<script[^>]* src="([^"]+)"/.exec(await page.text());
  assert.ok(script, 'The page loads no script');
  const code = await fetch(new URL(script[1], url));
  assert.match(code.headers.get('content-type'), /javascript/);
  await code.arrayBuffer();

  const headers = { 'content-type': 'application/json' };
  const call = async (path, body) => {
    const method = body ? 'POST' : 'GET';
    const reply = await fetch(url + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    assert.equal(reply.status, 200, path);
    return reply.json();
  };
  const session = await call('/auth/signup', {
    email: 'keeper@example.com',
    password: randomUUID(),
  });
  headers.authorization = `Bearer ${session.accessToken}`;
  const now = new Date().toISOString();
  const data = { name: 'Display 300L', volumeLiters: 300, createdAt: now };
  const changes = [{ id: randomUUID(), type: 'tank', updatedAt: now, data }];
  await call('/sync/push', { changes });
  assert.deepEqual((await call('/sync/pull')).changes, changes);
}

async function check(name, folder) {
  const source = SOURCES[name](folder);
  const project = join(folder, 'project');
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{"private":true}');
  npm(project, 'install', '--no-audit', '--no-fund', source);

  const server = spawn(
    join(project, 'node_modules/.bin/reef-aquarium-manager'),
    {
      cwd: project,
      env: { PATH: process.env.PATH, HOME: folder, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const closed = once(server, 'close');
  try {
    const lines = createInterface(server.stdout)[Symbol.asyncIterator]();
    const address = /http:\S+/.exec((await lines.next()).value);
    assert.ok(address, 'The server printed no address');
    await exercise(address[0]);
  } finally {
    server.kill();
    await closed;
  }
  console.log(`Installed from ${name}: it serves the app and syncs.`);
}

const asked = process.argv.slice(2);
for (const name of asked.length ? asked : Object.keys(SOURCES)) {
  assert.ok(name in SOURCES, 'Name tarball or git');
  const folder = mkdtempSync(join(tmpdir(), 'reef-install-'));
  try {
    await check(name, folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
