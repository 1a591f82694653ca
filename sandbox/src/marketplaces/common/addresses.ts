import ipaddr from 'ipaddr.js';

function rangeOf(url: URL): string {
  const host = url.hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host) ? ipaddr.process(host).range() : 'named';
}

export function isLoopbackUrl(text: string): boolean {
  const url = URL.parse(text);
  return url !== null && rangeOf(url) === 'loopback';
}

/** The https rule for pictures. A demo has no certificate, so plain http passes from its own machine or network. */
export function isSecureImageUrl(text: string): boolean {
  const url = URL.parse(text);
  if (url?.protocol !== 'http:') return url?.protocol === 'https:';
  return url.hostname === 'localhost' || ['loopback', 'private'].includes(rangeOf(url));
}
