/** Clear text is allowed to these hosts only. `hostname` is as `URL` gives it. */
export function isLoopbackHostname(hostname: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
}
