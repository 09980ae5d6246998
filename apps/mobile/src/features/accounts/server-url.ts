import { isLoopbackHostname } from '@home-energy/core/loopback';

type ServerUrlResult = { ok: true; url: string } | { ok: false; error: 'invalid' | 'cleartext' };

/** Turns a typed address into an origin. Without a scheme, it is `https:`. */
export function parseServerUrl(text: string, allowsCleartext: boolean): ServerUrlResult {
  const address = text.trim();
  let url: URL;
  try {
    url = new URL(address.includes('://') ? address : `https://${address}`);
  } catch {
    return { ok: false, error: 'invalid' };
  }

  const isCleartext = url.protocol === 'http:';
  if ((!isCleartext && url.protocol !== 'https:') || url.username) {
    return { ok: false, error: 'invalid' };
  }
  if (isCleartext && !allowsCleartext && !isLoopbackHostname(url.hostname)) {
    return { ok: false, error: 'cleartext' };
  }
  return { ok: true, url: url.origin };
}
