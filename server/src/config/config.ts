import { isIPv6 } from 'node:net';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import * as z from 'zod';
import { parseEnv, type Env } from './env';

export interface Config {
  demo: boolean;
  host: string;
  port: number;
  /** Where users reach the server, without a final slash. */
  publicUrl: string;
  dataDir: string;
  mediaDir: string;
  databaseFile: string;
  databaseUrl?: string;
  masterKey?: string;
  masterKeyFile: string;
  webDir: string;
  trustProxy: string[];
  logLevel: string;
  env: Env;
}

const folders = envPaths('reef-aquarium-manager', { suffix: '' });
const PORT_RULE = 'Must be a whole number from 0 to 65535';

const SETTINGS = {
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(3000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'Must be an http or https address' })
    .optional(),
  DATA_DIR: z.string().default(folders.data),
  CONFIG_DIR: z.string().default(folders.config),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://')
    .optional(),
  MASTER_KEY: z.string().optional(),
  WEB_DIR: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .default('loopback,uniquelocal')
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(
      z.array(
        z.union(
          [
            z.enum(['loopback', 'uniquelocal']),
            z.ipv4(),
            z.ipv6(),
            z.cidrv4(),
            z.cidrv6(),
          ],
          'Must list addresses, ranges, loopback or uniquelocal',
        ),
      ),
    ),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
};

export const httpAddress = (host: string, port: number) =>
  `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

export function readConfig(env: Env): Config {
  const given = parseEnv(SETTINGS, env);
  return {
    demo: false,
    host: given.HOST,
    port: given.PORT,
    publicUrl:
      given.PUBLIC_URL?.replace(/\/+$/, '') ??
      httpAddress(given.HOST, given.PORT),
    dataDir: resolve(given.DATA_DIR),
    mediaDir: resolve(given.DATA_DIR, 'media'),
    databaseFile: resolve(given.DATA_DIR, 'reef.sqlite'),
    databaseUrl: given.DATABASE_URL,
    masterKey: given.MASTER_KEY,
    masterKeyFile: join(given.CONFIG_DIR, 'master.key'),
    // The bundle is in dist/server, beside dist/web.
    webDir: resolve(
      given.WEB_DIR ?? fileURLToPath(new URL('../web', import.meta.url)),
    ),
    trustProxy: given.TRUST_PROXY,
    logLevel: given.LOG_LEVEL,
    env,
  };
}
