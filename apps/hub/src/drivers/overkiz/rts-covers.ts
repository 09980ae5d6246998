import * as z from 'zod';
import type { CommandContext, CommandResult, DriverContext, DriverDevice } from '../driver.ts';
import { createRtsCover, storedCoverSchema, type RtsCover } from './rts-cover.ts';
import type { RtsButton } from './timed-travel.ts';

const storageSchema = z.object({ coversByUrl: z.record(z.string(), storedCoverSchema) });

interface Callbacks {
  transmitButton(
    deviceUrl: string,
    button: RtsButton,
    context: CommandContext,
  ): Promise<CommandResult>;
  onStateChange(deviceUrl: string): void;
}

export interface RtsCovers {
  getCover(deviceUrl: string): RtsCover;
  cancelTimers(): void;
}

export function isRtsCover(device: DriverDevice | undefined): boolean {
  return device?.protocol === 'rts' && device.kind === 'cover';
}

/** The box keeps neither positions nor travel times for RTS covers, so the hub stores them. */
export function createRtsCovers(
  { clock, storage }: DriverContext,
  callbacks: Callbacks,
): RtsCovers {
  const coversByUrl = storageSchema.safeParse(storage.read()).data?.coversByUrl ?? {};
  const covers = new Map<string, RtsCover>();

  function addCover(deviceUrl: string) {
    const cover = createRtsCover(coversByUrl[deviceUrl] ?? { position: null }, {
      clock,
      transmitButton: (button, context) => callbacks.transmitButton(deviceUrl, button, context),
      onStateChange: () => callbacks.onStateChange(deviceUrl),
      saveCover(storedCover) {
        coversByUrl[deviceUrl] = storedCover;
        storage.write({ coversByUrl });
      },
    });
    covers.set(deviceUrl, cover);
    return cover;
  }

  return {
    getCover: (deviceUrl) => covers.get(deviceUrl) ?? addCover(deviceUrl),
    cancelTimers: () => covers.forEach((cover) => cover.cancelTimers()),
  };
}
