import ipaddr from 'ipaddr.js';
import { expect, it, onTestFinished, vi } from 'vitest';
import * as z from 'zod';
import { readReply, withLine } from './line';
import { serveOnLoopback } from './testing/mockControllers';

const networks = [ipaddr.parseCIDR('127.0.0.1/32')];

async function serve(answer) {
  const server = await serveOnLoopback(answer);
  onTestFinished(server.close);
  return server;
}

const ask = (address, rules = {}) =>
  withLine(address, { networks, ...rules }, async (line) =>
    readReply(await line('/api', {}), z.literal('ok'), 'reef-pi'),
  );

it('sends nothing to an address that is not listed', async () => {
  const server = await serve(({ json }) => json('ok'));
  await expect(ask(server.address, { networks: [] })).rejects.toThrow(
    'CONTROLLER_NETWORKS',
  );
  expect(server.requests).toEqual([]);
});

it('connects to the judged address each time, with one look-up', async () => {
  const server = await serve(({ request, response }) =>
    response.setHeader('connection', 'close').end(request.headers.host),
  );
  const resolve = vi.fn(async () => [{ address: '127.0.0.1', family: 4 }]);
  const host = `reef.invalid:${server.port}`;

  const replies = await withLine(
    `http://${host}/behind/proxy/`,
    { networks, resolve },
    async (line) => [await line('/a', {}), await line('/b', {})],
  );

  expect(replies.map((reply) => reply.text)).toEqual([host, host]);
  expect(server.requests).toEqual(['/behind/proxy/a', '/behind/proxy/b']);
  expect(resolve).toHaveBeenCalledTimes(1);
});

it('follows no redirect', async () => {
  const server = await serve(({ response }) =>
    response.writeHead(302, { location: '/elsewhere' }).end(),
  );
  await expect(ask(server.address)).rejects.toThrow('redirects');
  expect(server.requests).toEqual(['/api']);
});

it('gives up on an answer that never ends', async () => {
  const server = await serve(({ response }) => response.write('"o'));
  await expect(ask(server.address, { timeLimitMs: 200 })).rejects.toThrow(
    'within 0.2 seconds',
  );
});

it('refuses an answer over the size limit', async () => {
  const server = await serve(({ json }) => json('x'.repeat(9 * 1024 * 1024)));
  await expect(ask(server.address)).rejects.toThrow('limit of 8 MB');
});

it('says when the controller hangs up', async () => {
  const server = await serve(({ response }) => response.destroy());
  await expect(ask(server.address)).rejects.toThrow("can't reach 127.0.0.1");
});

it('never repeats a page that is not from a controller', async () => {
  const server = await serve(({ response }) => response.end('<p>private</p>'));
  const { message } = await ask(server.address).catch((error) => error);
  expect(message).toContain('not what reef-pi sends');
  expect(message).not.toContain('private');
});
