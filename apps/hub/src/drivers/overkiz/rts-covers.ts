import type { CancelTimer } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import * as z from 'zod';
import type { CommandContext, CommandResult, DriverContext, DriverDevice } from '../driver.ts';
import { createRtsCover, storedCoverSchema, type RtsCover } from './rts-cover.ts';
import type { RtsButton } from './timed-travel.ts';

/** A write waits for the disk, so it is kept out of a command's path. */
const SAVE_DELAY_MS = SECOND_MS;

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
  stop(): void;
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
  let cancelSave: CancelTimer | undefined;

  function savePendingChanges() {
    if (!cancelSave) return;
    cancelSave();
    cancelSave = undefined;
    storage.write({ coversByUrl });
  }

  function addCover(deviceUrl: string) {
    const cover = createRtsCover(coversByUrl[deviceUrl] ?? { position: null }, {
      clock,
      transmitButton: (button, context) => callbacks.transmitButton(deviceUrl, button, context),
      onStateChange: () => callbacks.onStateChange(deviceUrl),
      saveCover(storedCover) {
        coversByUrl[deviceUrl] = storedCover;
        cancelSave ??= clock.setTimer(SAVE_DELAY_MS, savePendingChanges);
      },
    });
    covers.set(deviceUrl, cover);
    return cover;
  }

  return {
    getCover: (deviceUrl) => covers.get(deviceUrl) ?? addCover(deviceUrl),
    stop() {
      for (const cover of covers.values()) cover.cancelTimers();
      savePendingChanges();
    },
  };
}
