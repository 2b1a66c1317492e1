import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { processInBatches, type SeedContext } from '../seed-step';
import { listStoredCandidates, updateCandidates } from '../stored-candidates';

const MAX_DRIFT_MS = DAY_MS;

/** Demo candidates never open the app, so in an old database they would all look abandoned. */
export async function refreshLastUse(context: SeedContext): Promise<void> {
  const { services } = context;
  const now = services.clock.now();
  const updates = (await listStoredCandidates(context))
    .filter(
      ({ lastActiveAt, idleMs }) => addMilliseconds(lastActiveAt, idleMs + MAX_DRIFT_MS) < now,
    )
    .map(({ id, idleMs }) => ({ id, columns: { last_active_at: addMilliseconds(now, -idleMs) } }));
  await processInBatches(context, 'last-use times', updates, (batch) =>
    updateCandidates(services, batch),
  );
}
