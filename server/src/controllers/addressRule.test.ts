import ipaddr from 'ipaddr.js';
import { describe, expect, it } from 'vitest';
import { allowedAddresses, judgeAddress } from './addressRule';

// Nothing here opens a socket or asks a name server.
const networks = (...ranges) => ranges.map((range) => ipaddr.parseCIDR(range));
const EVERYTHING = networks('0.0.0.0/0', '::/0');

describe('judgeAddress', () => {
  it.each(['93.184.216.34', '2606:4700::1111', '::ffff:93.184.216.34'])(
    'allows the public address %s',
    (address) => expect(judgeAddress(address, [])).toBe('allowed'),
  );

  it.each([
    '127.0.0.1',
    '10.1.2.3',
    '172.16.0.9',
    '192.168.1.20',
    '100.64.0.7',
    '::1',
    'fd12::1',
    '::ffff:192.168.1.20',
    '::ffff:7f00:1',
  ])('allows %s only when it is listed', (address) => {
    expect(judgeAddress(address, [])).toBe('unlisted');
    expect(judgeAddress(address, EVERYTHING)).toBe('allowed');
  });

  it('keeps to the listed range', () => {
    const home = networks('192.168.1.0/24', 'fd12::/64');
    expect(judgeAddress('192.168.1.255', home)).toBe('allowed');
    expect(judgeAddress('192.168.2.0', home)).toBe('unlisted');
    expect(judgeAddress('::1', home)).toBe('unlisted');
  });

  it.each([
    '169.254.169.254',
    '::ffff:169.254.169.254',
    'fe80::1%eth0',
    '0.0.0.0',
    '::',
    '224.0.0.1',
    '255.255.255.255',
    '::7f00:1',
    '64:ff9b::a9fe:a9fe',
    '2002:a9fe:a9fe::',
    '100.100.100.200',
    'fd00:ec2::254',
  ])('never allows %s', (address) =>
    expect(judgeAddress(address, EVERYTHING)).toBe('never'),
  );
});

describe('allowedAddresses', () => {
  const url = new URL('http://reef.invalid');
  const resolvingTo =
    (...addresses) =>
    async () =>
      addresses.map((address) => ({ address }));

  it('judges what a name resolves to, and names the setting', async () => {
    await expect(
      allowedAddresses(url, [], resolvingTo('192.168.1.20')),
    ).rejects.toThrow(/private network.*CONTROLLER_NETWORKS/);
    await expect(
      allowedAddresses(url, EVERYTHING, resolvingTo('169.254.169.254')),
    ).rejects.toThrow(/link-local/);
  });

  it('keeps only the allowed addresses of a name that has several', async () => {
    const resolve = resolvingTo('fe80::1', '10.0.0.1', '192.168.1.20');
    expect(
      await allowedAddresses(url, networks('192.168.1.0/24'), resolve),
    ).toEqual([{ address: '192.168.1.20' }]);
  });

  it.each(['http://2130706433', 'http://0x7f.1', 'http://[::ffff:127.0.0.1]'])(
    'sees loopback in %s',
    (address) =>
      expect(
        allowedAddresses(new URL(address), [], (host) => resolvingTo(host)()),
      ).rejects.toThrow(/private network/),
  );

  it('says when a name is unknown', () =>
    expect(
      allowedAddresses(url, [], () => Promise.reject(new Error('ENOTFOUND'))),
    ).rejects.toThrow("can't find reef.invalid"));
});
