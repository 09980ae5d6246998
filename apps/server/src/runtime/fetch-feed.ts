import { SECOND_MS } from '@home-energy/core/durations';

export const MAX_FEED_BYTES = 2 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** Downloads news or prices from an outside service, within a time limit and a size limit. */
export async function fetchFeed(url: string, headers?: Record<string, string>) {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok || !response.body)
    throw new Error(`The feed returned status ${response.status}`);

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_BYTES) throw new Error(`The feed is over ${MAX_FEED_BYTES} bytes`);
    chunks.push(chunk);
  }
  return { bytes: Buffer.concat(chunks), contentType: response.headers.get('content-type') };
}
