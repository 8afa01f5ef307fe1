import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCommandLine } from '../testing/commandLine';
import { storageForTest } from '../testing/forTest';
import { LOADS } from '../testing/loads';

let cli;
beforeAll(() => void (cli = buildCommandLine()));
afterAll(() => cli.remove());

// How long others wait is for the benchmark; memory is steady enough to test.
test.runIf(process.platform === 'linux').each([
  ['progressive JPEGs', 200],
  ['interlaced PNGs', 200],
  ['PAR maps of empty points', 200],
  ['summary previews', 200],
  ['1 MB sign-ins', 413],
])(
  '%s from one account are answered within 1 GB',
  async (name, status) => {
    const server = await cli.serve((await storageForTest()).env);
    const send = await LOADS[name](await server.signUp());
    const statuses = new Set((await send()).map((reply) => reply.status));
    expect([...statuses]).toEqual([status]);
    expect(server.peakMegabytes()).toBeLessThan(1024);
    await server.stop();
  },
  300_000,
);
