import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildMetricsApp } from '../../src/http/metrics';
import { enqueueJob, unlockAbandonedJobsJob } from '../../src/lib/jobs';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const metricsApp = buildMetricsApp(server.app, server.db);

async function readMetrics() {
  return (await metricsApp.inject('/metrics')).body;
}

test('a response carries the request id of its log lines', async () => {
  const { headers } = await server.anonymous.get('/xp-rules');
  expect(JSON.parse(server.logLines[0]).reqId).toBe(String(headers['x-request-id']));
});

test('metrics count requests by route pattern and status', async () => {
  await server.anonymous.get(`/candidates/${randomUUID()}`);
  expect(await readMetrics()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/candidates/:id",status="404"} 1',
  );
});

test('metrics count the jobs that are due', async () => {
  await enqueueJob(server.db, unlockAbandonedJobsJob, {}, { runAt: new Date(0) });
  expect(await readMetrics()).toContain('queued_jobs{state="due"} 1');
});

test('the public application serves no metrics', async () => {
  expect((await server.anonymous.get('/metrics')).status).toBe(404);
});
