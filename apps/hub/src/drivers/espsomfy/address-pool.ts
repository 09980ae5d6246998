import * as z from 'zod';
import type { DriverStorage } from '../driver.ts';

const ADDRESS_COUNT = 2 ** 24;
/** Steps beyond the consecutive addresses that the firmware gives its shades and groups. */
const ADDRESS_STEP = 256;

const storageSchema = z.object({ usedAddresses: z.array(z.int()) });

/**
 * The firmware offers a deleted shade's radio address again, although its motor still knows it.
 * That motor would then move with the new cover or, if paired again, be unpaired by PROG.
 */
export function createAddressPool(storage: DriverStorage) {
  const usedAddresses = new Set(storageSchema.safeParse(storage.read()).data?.usedAddresses);

  function reserveAddress(address: number) {
    usedAddresses.add(address);
    storage.write({ usedAddresses: [...usedAddresses] });
  }

  function allocateAddress(offeredAddress: number): number {
    let address = offeredAddress;
    while (usedAddresses.has(address)) address = (address + ADDRESS_STEP) % ADDRESS_COUNT;
    reserveAddress(address);
    return address;
  }

  return { reserveAddress, allocateAddress };
}
