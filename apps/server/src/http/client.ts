import { isIPv4 } from 'node:net';
import { negotiate } from '@fastify/accept-negotiator';
import { DEFAULT_LOCALE, type Locale, LOCALES } from '@onhand/core/locale';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

export function getClientLocale(request: FastifyRequest): Locale {
  const languagesWithoutRegion = (request.headers['accept-language'] ?? '').replace(/-\w+/g, '');
  return negotiate(languagesWithoutRegion, [...LOCALES]) ?? DEFAULT_LOCALE;
}

/** The IPv4 address or the IPv6 /64, since one subscriber holds a whole /64. */
export function getClientNetwork({ ip }: FastifyRequest): string {
  if (isIPv4(ip)) return ip;
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
