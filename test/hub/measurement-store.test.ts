import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createMeasurementStore } from '@home-energy/hub/metering/measurement-store';
import { pino } from 'pino';
import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../support/temporary-files.ts';
import { PLUG } from './hub-harness.ts';

const createMeasurement = (inWh: number) => ({ ...PLUG, startMs: 0, endMs: 1, inWh, outWh: null });

function openStore(maxSegmentCount?: number) {
  const directory = createTemporaryDirectory();
  const store = createMeasurementStore(directory, pino({ enabled: false }), maxSegmentCount);
  store.loadMeters();
  store.startEpoch(1);
  return { store, directory };
}

it('drops the oldest measurements when it is full', () => {
  const { store } = openStore(3);

  for (const inWh of [1, 2, 3, 4, 5]) store.commitMeasurements([], [createMeasurement(inWh)]);

  expect(store.readOldestBatch().measurements).toEqual([3, 4, 5].map(createMeasurement));
});

it('keeps each batch within the limit of one message', () => {
  const { store } = openStore();
  store.commitMeasurements([], Array(4500).fill(createMeasurement(1)));
  store.commitMeasurements([], Array(100).fill(createMeasurement(1)));

  const batchSizes = [];
  for (let batch = store.readOldestBatch(); batch; batch = store.readOldestBatch()) {
    batchSizes.push(batch.measurements.length);
    store.deleteBatch(batch.batchId);
  }

  expect(batchSizes).toEqual([2000, 2000, 600]);
});

it('loses only the measurements of a damaged segment', () => {
  const { store, directory } = openStore();
  for (const inWh of [1, 2, 3]) store.commitMeasurements([], [createMeasurement(inWh)]);

  writeFileSync(join(directory, 'measurements/2.json'), '{"vers');

  expect(store.readOldestBatch().measurements).toEqual([1, 3].map(createMeasurement));
});
