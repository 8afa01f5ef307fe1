import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';
import { ControllerFailure } from './failure';

export type Network = ReturnType<typeof ipaddr.parseCIDR>;
export type Resolver = (hostname: string) => Promise<LookupAddress[]>;

const LOCAL_RANGES = ['private', 'loopback', 'uniqueLocal', 'carrierGradeNat'];
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

/** Cloud hosts' own services that lie outside the link-local ranges. */
const CLOUD_METADATA = [
  '100.100.100.200/32',
  '168.63.129.16/32',
  'fd00:ec2::254/128',
].map((range) => ipaddr.parseCIDR(range));

/** `allowed`, `unlisted` in `CONTROLLER_NETWORKS`, or `never` to be called. */
export function judgeAddress(address: string, listed: readonly Network[]) {
  const ip = ipaddr.process(address);
  const within = (network: Network) =>
    network[0].kind() === ip.kind() && ip.match(network);

  if (CLOUD_METADATA.some(within)) return 'never';
  if (LOCAL_RANGES.includes(ip.range())) {
    return listed.some(within) ? 'allowed' : 'unlisted';
  }
  const isPublic =
    ip.range() === 'unicast' && (ip.kind() === 'ipv4' || within(GLOBAL_IPV6));
  return isPublic ? 'allowed' : 'never';
}

const systemResolver: Resolver = (hostname) => lookup(hostname, { all: true });

/** The addresses of a URL's host that may be called; there is at least one. */
export async function allowedAddresses(
  url: URL,
  listed: readonly Network[],
  resolve = systemResolver,
) {
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const found = await resolve(host).catch(() => {
    throw new ControllerFailure(
      `The server can't find ${host}. Check the name, or use the IP address.`,
    );
  });
  const judged = (verdict: ReturnType<typeof judgeAddress>) =>
    found.filter(({ address }) => judgeAddress(address, listed) === verdict);

  const allowed = judged('allowed');
  if (allowed.length > 0) return allowed;
  throw new ControllerFailure(
    judged('unlisted').length > 0
      ? `${host} is on a private network that this server may not call. Whoever runs the server can allow it by adding its range to the CONTROLLER_NETWORKS setting.`
      : `${host} is a link-local or reserved address, which CONTROLLER_NETWORKS can't allow. Use the controller's ordinary network address.`,
  );
}
