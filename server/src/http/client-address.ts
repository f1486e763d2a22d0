import { BlockList, isIP, isIPv6, SocketAddress } from 'node:net';

/**
 * Returns the key under which a client is rate limited: its IPv4 address, or its IPv6 /64 prefix,
 * since one subscriber holds a whole /64.
 */
export function getClientAddress(
  peerAddress: string,
  forwardedFor: string | undefined,
  trustedProxies: string[],
): string {
  const proxyList = createProxyList(trustedProxies);
  const forwardedAddresses = forwardedFor?.split(',').map(removePort) ?? [];
  let address = peerAddress;
  // Each proxy appends its peer, so entries left of the first untrusted address are client input.
  for (const forwardedAddress of forwardedAddresses.toReversed()) {
    if (!proxyList.check(address, getFamily(address)) || !isIP(forwardedAddress)) break;
    address = forwardedAddress;
  }
  return isIPv6(address) ? getIpv6Key(address) : address;
}

function createProxyList(trustedProxies: string[]): BlockList {
  const proxyList = new BlockList();
  for (const trustedProxy of trustedProxies) {
    const [address = '', prefixLength] = trustedProxy.split('/');
    if (prefixLength === undefined) proxyList.addAddress(address, getFamily(address));
    else proxyList.addSubnet(address, Number(prefixLength), getFamily(address));
  }
  return proxyList;
}

function getFamily(address: string) {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}

function removePort(entry: string): string {
  return entry.trim().replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
}

function getIpv6Key(input: string): string {
  const { address } = new SocketAddress({ address: input, family: 'ipv6' });
  const mappedIpv4Address = /^::ffff:([\d.]+\.\d+)$/.exec(address)?.[1];
  if (mappedIpv4Address) return mappedIpv4Address;

  const [leadingGroups = [], trailingGroups = []] = address
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(8 - leadingGroups.length - trailingGroups.length).fill('0');
  return `${[...leadingGroups, ...zeroGroups, ...trailingGroups].slice(0, 4).join(':')}::/64`;
}
