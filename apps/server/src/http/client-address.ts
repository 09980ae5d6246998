import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** What a rate limit counts by: an IPv4 address, or the IPv6 /64 that one client can pick from. */
export function getClientNetwork({ ip = '' }: Partial<Pick<FastifyRequest, 'ip'>>): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
