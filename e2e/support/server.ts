import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const CLI = fileURLToPath(new URL('../../dist/server/cli.js', import.meta.url));

export type Server = Awaited<ReturnType<typeof startServer>>;

/** Runs the built product on loopback, on a data folder of its own. */
export async function startServer(
  command: 'serve' | 'demo' = 'serve',
  settings: Record<string, string> = {},
  cli = CLI,
) {
  const dataDir = await mkdtemp(join(tmpdir(), 'reef-e2e-'));
  const env = {
    PATH: process.env.PATH,
    PORT: '0',
    DATA_DIR: dataDir,
    MASTER_KEY: randomBytes(32).toString('base64'),
    ...settings,
  };
  const child = spawn(process.execPath, [cli, command], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(String(text)) ?? [];
      if (address) resolve(address);
    });
    void exited.then(() =>
      reject(new Error('The server did not start. Run `npm run build` first.')),
    );
  });
  return {
    url,
    dataDir,
    cli: (...args: string[]) =>
      promisify(execFile)(process.execPath, [cli, ...args], { env }),
    async stop() {
      child.kill();
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
