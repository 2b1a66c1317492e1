import type { Feature } from '../../lib/feature';
import { cancelBlockedShifts, cancelUserShifts } from './cancel-offers';
import { expireOffersJob } from './expiry';
import { offerRoutes } from './routes';
import { deleteOrphanedOffersJob, eraseOffers, exportOffers } from './user-data';

export const offersFeature: Feature = {
  routes: offerRoutes,
  jobs: [expireOffersJob, deleteOrphanedOffersJob],
  exportUserData: exportOffers,
  eraseUserData: eraseOffers,
  handleBlockChange: cancelBlockedShifts,
  handleSuspension: cancelUserShifts,
};
