import { availabilityEndpoints } from '@onhand/core/contract/availability';
import { defineRoute } from '../../http/route';
import { createFieldError } from '../../lib/api-error';
import type { Feature } from '../../lib/feature';
import { loadCandidate } from '../candidates/load-candidates';
import { describePeriod, resolvePeriod } from '../periods/resolve-period';
import { getRequestedCity } from '../stack/search';
import { deleteException, saveException, toExceptionList } from './exceptions';
import { expireAvailabilityJob } from './expiry';

export const availabilityFeature: Feature = {
  routes: [
    defineRoute(availabilityEndpoints.listExceptions, async ({ services, session }) =>
      toExceptionList(services, await loadCandidate(services.db, session.user.id)),
    ),

    defineRoute(
      availabilityEndpoints.saveException,
      async ({ services, session, params, body }) => {
        const exception = { ...body, id: params.id };
        return toExceptionList(services, await saveException(services, session.user.id, exception));
      },
    ),

    defineRoute(availabilityEndpoints.deleteException, async ({ services, session, params }) =>
      toExceptionList(services, await deleteException(services, session.user.id, params.id)),
    ),

    defineRoute(availabilityEndpoints.resolvePeriod, ({ services, query }) => {
      const { timeZone } = getRequestedCity(query.city_id);
      const now = services.clock.now();
      const period = resolvePeriod(query, timeZone, now);
      if (!period) throw createFieldError('date', 'required');
      return Promise.resolve(describePeriod(period, timeZone, now));
    }),
  ],

  jobs: [expireAvailabilityJob],

  async exportUserData({ db }, user) {
    if (user.role !== 'seeker') return {};
    const { exceptions, bookings } = await loadCandidate(db, user.id);
    return {
      availability_exceptions: exceptions,
      bookings: bookings.map(({ startsAt, endsAt }) => ({ starts_at: startsAt, ends_at: endsAt })),
    };
  },
};
