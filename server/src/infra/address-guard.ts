import type { LookupAddress } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';

export type Resolver = (hostname: string) => Promise<LookupAddress[]>;

export class ForbiddenAddressError extends Error {
  override name = 'ForbiddenAddressError';
}

const isPublic = (address: string) => ipaddr.process(address).range() === 'unicast';

/** What can be told from the text alone. A name is judged when it is resolved. */
export function assertPublicUrl(url: URL): void {
  if (url.protocol !== 'https:') throw new ForbiddenAddressError(`${url.host} must be reached over https`);
  if (url.username || url.password) throw new ForbiddenAddressError('The address must not hold a name or password');
  const host = url.hostname.replace(/^\[|\]$/g, '');
  if (isIP(host) && !isPublic(host)) throw new ForbiddenAddressError(`${host} is not a public address`);
}

/** The socket connects to the very addresses that were checked, so a second DNS answer cannot differ. */
export function publicOnlyLookup(resolve: Resolver): LookupFunction {
  const vet = async (hostname: string) => {
    const addresses = await resolve(hostname);
    if (addresses.length > 0 && addresses.every(({ address }) => isPublic(address))) return addresses;
    throw new ForbiddenAddressError(`${hostname} is not a public address`);
  };
  return (hostname, _options, done) =>
    void vet(hostname).then(
      (addresses) => done(null, addresses),
      (error) => done(error, []),
    );
}
