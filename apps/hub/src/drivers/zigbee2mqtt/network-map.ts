import { linkQualitySchema } from '@home-energy/core/model/device';
import type { NetworkNode } from '@home-energy/core/model/gateway';
import * as z from 'zod';
import { createFilteredArraySchema, labelSchema } from '../shared/schemas.ts';
import { ieeeAddressSchema } from './payloads.ts';

/** What a link's source is to its target. */
const RELATIONSHIPS = { parent: 0, child: 1 };

const ROLES_BY_TYPE: Record<string, NetworkNode['role']> = {
  Coordinator: 'coordinator',
  Router: 'router',
};

const linkEndSchema = z.object({ ieeeAddr: z.string() }).transform(({ ieeeAddr }) => ieeeAddr);

/** One row of the neighbour table of the router `target`. */
const linkSchema = z.object({
  source: linkEndSchema,
  target: linkEndSchema,
  relationship: z.int(),
  lqi: linkQualitySchema,
});
type Link = z.infer<typeof linkSchema>;

const nodeSchema = z.object({
  ieeeAddr: ieeeAddressSchema,
  friendlyName: labelSchema,
  type: z.string(),
  failed: z.array(z.string()).nullish(),
});

const networkMapSchema = z.object({
  value: z.object({
    nodes: createFilteredArraySchema(nodeSchema),
    links: createFilteredArraySchema(linkSchema),
  }),
});

function getParentAddress({ source, target, relationship }: Link, address: string): string | null {
  if (source === address && relationship === RELATIONSHIPS.child) return target;
  return target === address && relationship === RELATIONSHIPS.parent ? source : null;
}

/** Reads the `data` of a raw `networkmap` response. */
export function parseNetworkMap(data: unknown): NetworkNode[] {
  const { nodes, links: allLinks } = networkMapSchema.parse(data).value;
  const addresses = new Set(nodes.map(({ ieeeAddr }) => ieeeAddr));
  // Neighbour tables keep rows for units that have left or moved, so the strongest link wins.
  const links = allLinks
    .filter(({ source, target }) => addresses.has(source) && addresses.has(target))
    .sort((left, right) => right.lqi - left.lqi);

  return nodes.map(({ ieeeAddr: address, friendlyName, type, failed }) => {
    const role = ROLES_BY_TYPE[type] ?? 'end-device';
    const ownLinks =
      role === 'coordinator'
        ? []
        : links.filter(({ source, target }) => source === address || target === address);
    // A router may have only siblings. It then has no parent, and the quality of its best link.
    const link = ownLinks.find((ownLink) => getParentAddress(ownLink, address)) ?? ownLinks[0];
    return {
      unitAddress: address,
      name: friendlyName,
      role,
      parentAddress: link ? getParentAddress(link, address) : null,
      linkQuality: link?.lqi ?? null,
      responded: !failed?.includes('lqi'),
    };
  });
}
