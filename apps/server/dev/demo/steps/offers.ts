import type { User } from '@onhand/core/contract/account';
import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { runTransaction, type TransactionContext } from '../../../src/db/transaction';
import { findUserByEmail } from '../../../src/features/auth/users';
import { acceptOffer, confirmShift, declineOffer } from '../../../src/features/offers/answer-offer';
import { cancelOffer } from '../../../src/features/offers/cancel-offers';
import { createOffer } from '../../../src/features/offers/send-offer';
import { getLocalDateTime } from '../../../src/features/periods/local-time';
import { resolvePeriod } from '../../../src/features/periods/resolve-period';
import { getRequestedCity } from '../../../src/features/stack/search';
import { CITY_IDS } from '../content/areas';
import { DEMO_OFFERS, DEMO_SHORTLIST_NOTES, type DemoOffer } from '../content/offers';
import { getActivityByName } from '../content/trade';
import { DEMO_EMAILS } from '../demo-accounts';
import { ignoreRefusal, type SeedContext } from '../seed-step';

export const STACK_KEY = { activity_id: getActivityByName('Waiter').id, city_id: CITY_IDS.lyon };
/** Earlier candidates take part in the demo conversations and reports. */
const FIRST_SHORTLISTED_INDEX = 7;

/** The waiters whom the demo recruiter invites and shortlists. */
export async function listShortlistedUsers({ services, candidates }: SeedContext): Promise<User[]> {
  const users = await Promise.all(
    candidates
      .slice(FIRST_SHORTLISTED_INDEX)
      .filter(({ isAvailable, portrait }) => isAvailable && portrait)
      .slice(0, DEMO_SHORTLIST_NOTES.length)
      .map(({ email }) => findUserByEmail(services.db, email)),
  );
  return users.flatMap((user) => user ?? []);
}

function scheduleOffer(
  { dayOffset, hours }: DemoOffer,
  now: Date,
): { sentAt: Date; starts_at: string; ends_at: string } {
  const { timeZone } = getRequestedCity(STACK_KEY.city_id);
  const hasStarted = dayOffset === 0 && getLocalDateTime(now, timeZone).time >= hours.start_time;
  const shiftDay = addMilliseconds(now, (hasStarted ? 1 : dayOffset) * DAY_MS);
  const sentAt = dayOffset < 0 ? addMilliseconds(shiftDay, -DAY_MS) : now;
  const { date } = getLocalDateTime(shiftDay, timeZone);
  const period = resolvePeriod({ date, ...hours }, timeZone, sentAt);
  if (!period) throw new Error(`The hours of the demo offer on ${date} did not resolve.`);
  return { sentAt, starts_at: period.startsAt.toISOString(), ends_at: period.endsAt.toISOString() };
}

async function seedOffer(
  context: TransactionContext,
  offer: DemoOffer,
  shortlistedUsers: User[],
): Promise<void> {
  const { db, now } = context;
  const recruiter = await findUserByEmail(db, offer.recruiterEmail);
  const seeker = await findUserByEmail(db, DEMO_EMAILS.seeker);
  const storedOffer = await db
    .selectFrom('offers')
    .select('id')
    .where('client_id', '=', offer.clientId)
    .executeTakeFirst();
  if (!recruiter || !seeker || storedOffer) return;

  const answers = [offer.answers].flat();
  const invitees = Array.isArray(offer.answers)
    ? shortlistedUsers.slice(0, answers.length)
    : [seeker];
  const { sentAt, ...period } = scheduleOffer(offer, now);
  const sendingContext = { ...context, now: sentAt };
  const offerId = await createOffer(sendingContext, recruiter, {
    ...STACK_KEY,
    ...offer.fields,
    ...period,
    client_id: offer.clientId,
    candidate_ids: invitees.map(({ id }) => id),
  });

  for (const [index, invitee] of invitees.entries()) {
    const answer = answers[index];
    if (answer === 'declined') await declineOffer(sendingContext, invitee, offerId);
    else if (answer !== 'pending') await acceptOffer(sendingContext, invitee, offerId);
    if (answer === 'worked') await confirmShift(context, recruiter, offerId, invitee.id);
  }
  if (offer.isCancelled) await cancelOffer(context, recruiter, offerId);
}

export async function seedOffers(seedContext: SeedContext): Promise<void> {
  const shortlistedUsers = await listShortlistedUsers(seedContext);
  for (const offer of DEMO_OFFERS) {
    await runTransaction(seedContext.services, (context) =>
      seedOffer(context, offer, shortlistedUsers),
    ).catch(ignoreRefusal);
  }
}
