import { readFileSync } from 'node:fs';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parseJson } from '@home-energy/core/parse-json';
import * as z from 'zod';
import { GATEWAY_TYPES } from '../drivers/gateway-types.ts';

export function listInspectableTypes(): string[] {
  return Object.keys(GATEWAY_TYPES).filter((type) => GATEWAY_TYPES[type]?.inspectDeviceList);
}

/** The devices that a gateway's saved device list yields. */
export function inspectFile(type: string, path: string) {
  const schema = z.unknown().transform((json) => GATEWAY_TYPES[type]?.inspectDeviceList?.(json));
  const result = parseJson(schema, legacyHookDecode(readFileSync(path)));
  if (!result.ok) throw new Error(`${path} is not a device list from ${type}:\n${result.error}`);
  return result.value?.map(({ protocol, kind, name, address, state }) => ({
    protocol,
    kind,
    name,
    address,
    state,
  }));
}
