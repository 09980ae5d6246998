import { randomUUID } from 'node:crypto';
import { JOB_TIMEOUT_MS } from '@home-energy/core/hub-protocol/connection';
import { describe, expect, it, vi } from 'vitest';
import { connectHub } from './hub-harness.ts';

async function askWhetherJogged(_request, { askUser }) {
  const { jogged } = await askUser('jogged');
  return { status: 'succeeded', partial: !jogged };
}

async function connectWithJob(implementation = askWhetherJogged) {
  const harness = await connectHub();
  const { server, gateway } = harness;
  const handler = vi.fn(implementation);
  gateway.driver.jobs.discovery = handler;

  return {
    ...harness,
    async startJob(type = 'discovery') {
      const jobId = randomUUID();
      await server.send({ type: 'job-start', jobId, gatewayId: gateway.id, request: { type } });
      return jobId;
    },
    isAborted: () => handler.mock.lastCall[1].signal.aborted,
    listResults: () => server.listMessages('job-result').map(({ result }) => result),
  };
}

describe('a job', () => {
  it('sends its whole progress each time, then its result', async () => {
    const { server, startJob } = await connectWithJob(async (_request, { reportProgress }) => {
      reportProgress({ endsAtMs: 5000 });
      reportProgress({ interviewCount: 1 });
      return { status: 'succeeded' };
    });

    const jobId = await startJob();

    expect(server.messages).toEqual([
      { type: 'job-progress', jobId, progress: { endsAtMs: 5000 } },
      { type: 'job-progress', jobId, progress: { endsAtMs: 5000, interviewCount: 1 } },
      { type: 'job-result', jobId, result: { status: 'succeeded' } },
    ]);
  });

  it('waits for the answer to its own question', async () => {
    const { server, startJob } = await connectWithJob();
    const jobId = await startJob();

    await server.send({ type: 'job-answer', jobId, answer: { question: 'prog-pressed' } });
    await server.send({ type: 'job-answer', jobId, answer: { question: 'jogged', jogged: true } });

    expect(server.messages).toEqual([
      { type: 'job-progress', jobId, progress: { question: 'jogged' } },
      { type: 'job-progress', jobId, progress: {} },
      { type: 'job-result', jobId, result: { status: 'succeeded', partial: false } },
    ]);
  });

  it('is aborted by a cancel', async () => {
    const { server, startJob, isAborted, listResults } = await connectWithJob();

    await server.send({ type: 'job-cancel', jobId: await startJob() });

    expect(isAborted()).toBe(true);
    expect(listResults()).toEqual([{ status: 'cancelled' }]);
  });

  it('is aborted when the link drops', async () => {
    const { server, startJob, isAborted } = await connectWithJob();
    await startJob();

    server.closeConnection();

    expect(isAborted()).toBe(true);
  });

  it('times out even if its handler never returns', async () => {
    const { clock, startJob, listResults } = await connectWithJob(
      () => new Promise(() => undefined),
    );
    await startJob();

    await clock.advanceBy(JOB_TIMEOUT_MS);

    expect(listResults()).toEqual([{ status: 'failed', reason: 'timeout' }]);
  });

  it.each([
    ['throws', () => Promise.reject(new Error('Driver bug'))],
    ['returns an invalid result', async () => ({ status: 'done' })],
  ])('fails when its handler %s', async (_fault, implementation) => {
    const { startJob, listResults } = await connectWithJob(implementation);

    await startJob();

    expect(listResults()).toEqual([{ status: 'failed', reason: 'gateway-error' }]);
  });

  it('is refused while another runs on its gateway', async () => {
    const { startJob, listResults } = await connectWithJob();

    await startJob();
    await startJob();

    expect(listResults()).toEqual([{ status: 'failed', reason: 'gateway-busy' }]);
  });

  it('is refused when the driver lacks it', async () => {
    const { startJob, listResults } = await connectWithJob();

    await startJob('network-map');

    expect(listResults()).toEqual([{ status: 'failed', reason: 'unsupported' }]);
  });

  it('is refused while its gateway is offline', async () => {
    const { gateway, startJob, listResults } = await connectWithJob();
    gateway.context.listener.onConnectionChange(false);

    await startJob();

    expect(listResults()).toEqual([{ status: 'failed', reason: 'gateway-unreachable' }]);
  });
});
