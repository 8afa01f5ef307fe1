import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const fromRoot = (path) =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

export function run(command, args, options) {
  const { status, error } = spawnSync(command, args, {
    stdio: 'inherit',
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function expo(args, cwd = fromRoot('client')) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  run(process.execPath, [cli, ...args], {
    cwd,
    env: { ...process.env, ...EXPO_ENV },
  });
}

export const expoExport = (args) => expo(['export', ...args]);
