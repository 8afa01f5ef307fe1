import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { httpClient, signUpAt } from './client';

const fromRoot = (path: string) =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

/** Builds the bin as it ships, and runs it in processes of its own. */
export function buildCommandLine() {
  // Under node_modules, where the bundle finds the packages that it leaves out.
  const folder = fromRoot(`node_modules/.cache/reef-${randomUUID()}`);
  execFileSync(process.execPath, [
    fromRoot('scripts/build-server.mjs'),
    folder,
  ]);
  writeFileSync(join(folder, 'package.json'), '{"type":"module"}');
  const { killAll, ...commands } = commandLine(join(folder, 'cli.js'));
  return {
    ...commands,
    remove() {
      killAll();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export function commandLine(bin = fromRoot('dist/server/cli.js')) {
  const children = new Set<ReturnType<typeof spawn>>();

  function start(args: string[], env, input = '') {
    const child = spawn(process.execPath, [bin, ...args], { env });
    children.add(child);
    child.stdin.on('error', () => undefined).end(input);
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', (text) => (output.stdout += text));
    child.stderr.on('data', (text) => (output.stderr += text));
    const ended = once(child, 'close').then(([code]) => {
      children.delete(child);
      return { code, ...output };
    });
    return { child, output, ended };
  }

  return {
    run: (args: string[], env, input?: string) => start(args, env, input).ended,
    async serve(env, args = ['serve']) {
      const { child, output, ended } = start(args, env);
      const url = await new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
          const address = /(http:\S+)\n/.exec(output.stdout);
          if (address) resolve(address[1]);
        });
        void ended.then(({ stderr }) => reject(new Error(stderr)));
      });
      return {
        ...httpClient(() => url),
        url,
        /** The most memory that it has held, buffers included. Linux only. */
        peakMegabytes() {
          const status = readFileSync(`/proc/${child.pid}/status`, 'utf8');
          return Math.round(Number(/VmHWM:\s*(\d+)/.exec(status)![1]) / 1024);
        },
        signUp: () => signUpAt(() => url),
        stop(signal: NodeJS.Signals = 'SIGTERM') {
          child.kill(signal);
          return ended;
        },
      };
    },
    killAll: () => children.forEach((child) => child.kill('SIGKILL')),
  };
}
