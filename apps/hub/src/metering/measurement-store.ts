import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, QUARTER_HOUR_MS } from '@home-energy/core/durations';
import { MAX_MEASUREMENTS_PER_BATCH } from '@home-energy/core/hub-protocol/connection';
import { measurementSchema, type Measurement } from '@home-energy/core/hub-protocol/from-hub';
import { splitIntoChunks } from '@home-energy/core/split-into-chunks';
import type { Logger } from 'pino';
import * as z from 'zod';
import { readStateFile, writeStateFile } from '../storage/state-file.ts';
import { storedMeterSchema, type Meter } from './meter.ts';

/** Ninety days, at one segment each quarter-hour. */
const DEFAULT_MAX_SEGMENT_COUNT = (90 * DAY_MS) / QUARTER_HOUR_MS;

const segmentSchema = z.array(measurementSchema);
const checkpointSchema = z.object({
  epoch: z.int(),
  /** Segments outside this range belong to an earlier epoch, or to a commit that did not finish. */
  firstSegmentId: z.int(),
  nextSegmentId: z.int(),
  meters: z.array(storedMeterSchema),
});
type Checkpoint = z.infer<typeof checkpointSchema>;

interface MeasurementBatch {
  epoch: number;
  batchId: number;
  measurements: Measurement[];
}

export type MeasurementStore = ReturnType<typeof createMeasurementStore>;

/**
 * Unconfirmed measurements, in segment files that are written once, and a checkpoint of the meters
 * that produced them. Writing the checkpoint commits both, so a crash books no energy twice.
 */
export function createMeasurementStore(
  stateDirectory: string,
  log: Logger,
  maxSegmentCount = DEFAULT_MAX_SEGMENT_COUNT,
) {
  const checkpointPath = join(stateDirectory, 'meters.json');
  const segmentDirectory = join(stateDirectory, 'measurements');
  const getSegmentPath = (segmentId: number) => join(segmentDirectory, `${segmentId}.json`);
  let checkpoint: Checkpoint | undefined;
  let segmentIds: number[] = [];

  function deleteSegments(shouldDelete: (segmentId: number) => boolean) {
    const deletedIds = segmentIds.filter(shouldDelete);
    segmentIds = segmentIds.filter((segmentId) => !shouldDelete(segmentId));
    for (const segmentId of deletedIds) rmSync(getSegmentPath(segmentId), { force: true });
  }

  function saveCheckpoint(value: Checkpoint) {
    const snapshot = checkpointSchema.parse(value);
    writeStateFile(checkpointPath, snapshot);
    checkpoint = snapshot;
  }

  /** Returns the meters as they were last committed. */
  function loadMeters(): Meter[] {
    mkdirSync(segmentDirectory, { recursive: true, mode: 0o700 });
    checkpoint = readStateFile(checkpointPath, checkpointSchema, log);
    segmentIds = readdirSync(segmentDirectory)
      .filter((name) => /^\d+\.json$/.test(name))
      .map((name) => Number.parseInt(name))
      .sort((left, right) => left - right);
    const { firstSegmentId = 0, nextSegmentId = 0, meters = [] } = checkpoint ?? {};
    deleteSegments((segmentId) => segmentId < firstSegmentId || segmentId >= nextSegmentId);
    return meters;
  }

  function startEpoch(epoch: number) {
    const nextSegmentId = checkpoint?.nextSegmentId ?? 1;
    saveCheckpoint({ epoch, firstSegmentId: nextSegmentId, nextSegmentId, meters: [] });
    deleteSegments(() => true);
  }

  function commitMeasurements(meters: Meter[], measurements: Measurement[]) {
    if (!checkpoint) throw new Error('commitMeasurements() was called before startEpoch()');
    const lastEvictedId = segmentIds.at(-maxSegmentCount);
    if (lastEvictedId !== undefined && measurements.length > 0) {
      log.warn({ maxSegmentCount }, 'The buffer is full: dropped its oldest measurements');
      deleteSegments((segmentId) => segmentId <= lastEvictedId);
    }
    const newIds: number[] = [];
    for (const segment of splitIntoChunks(measurements, MAX_MEASUREMENTS_PER_BATCH)) {
      const segmentId = checkpoint.nextSegmentId + newIds.length;
      writeStateFile(getSegmentPath(segmentId), segment);
      newIds.push(segmentId);
    }
    const nextSegmentId = checkpoint.nextSegmentId + newIds.length;
    saveCheckpoint({ ...checkpoint, nextSegmentId, meters });
    segmentIds.push(...newIds);
  }

  /** The oldest segments that fit in one message. The last one's id is the batch's. */
  function readOldestBatch(): MeasurementBatch | undefined {
    const measurements: Measurement[] = [];
    let batchId: number | undefined;
    for (const segmentId of segmentIds) {
      const segment = readStateFile(getSegmentPath(segmentId), segmentSchema, log) ?? [];
      if (measurements.length + segment.length > MAX_MEASUREMENTS_PER_BATCH) break;
      measurements.push(...segment);
      batchId = segmentId;
    }
    if (!checkpoint || batchId === undefined) return undefined;
    return { epoch: checkpoint.epoch, batchId, measurements };
  }

  return {
    loadMeters,
    startEpoch,
    commitMeasurements,
    readOldestBatch,
    deleteBatch: (batchId: number) => deleteSegments((segmentId) => segmentId <= batchId),
    getEpoch: () => checkpoint?.epoch,
  };
}
