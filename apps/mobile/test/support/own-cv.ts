import { saveSectionEndpoints } from '@onhand/core/contract/cv-sections';
import { ownCvEndpoints, type OwnCv } from '@onhand/core/contract/own-cv';
import { stackEndpoints } from '@onhand/core/contract/stack';
import { xpEndpoints } from '@onhand/core/contract/xp';
import { CV_SECTIONS } from '@onhand/core/cv/content';
import { isCvVisible } from '@onhand/core/cv/visibility';
import { scoreCv, toXpRules, XP_RULE_KEYS } from '@onhand/core/cv/xp';
import { LYON, WAITER } from '@onhand/core/testing/catalog-ids';
import { EMPTY_CV } from '@onhand/core/testing/empty-cv';

import { ApiError } from '@/lib/api/errors';

import { api } from './in-memory-api';
import { seeker } from './users';

const RULE_ITEMS = XP_RULE_KEYS.map((key) => ({ key, points: 20 }));

const INITIAL_CV: OwnCv = {
  ...EMPTY_CV,
  id: seeker.id,
  first_name: 'Théo',
  activity_ids: [WAITER],
  city_ids: [LYON],
  photo_url: null,
  is_available: true,
  is_visible: true,
  xp: 0,
  completion_pct: 0,
  is_off_for_idleness: false,
  last_active_at: '2027-01-08T12:00:00.000Z',
  streak: { day_count: 5, days_to_reward: 2 },
  revisions: Object.fromEntries(CV_SECTIONS.map((section) => [section, 0])) as OwnCv['revisions'],
};

/** Serves one seeker's CV, ranked #4 in Waiter · Lyon. Every XP rule is worth 20 points. */
export function setOwnCvHandlers(initialFields: Partial<OwnCv> = {}) {
  let cv = INITIAL_CV;

  function updateCv(fields: Partial<OwnCv>) {
    cv = { ...cv, ...fields };
    const { sectionXp, completionPct } = scoreCv(cv, toXpRules(RULE_ITEMS));
    cv = { ...cv, xp: sectionXp, completion_pct: completionPct, is_visible: isCvVisible(cv) };
    return cv;
  }

  updateCv(initialFields);
  for (const section of CV_SECTIONS) {
    api.setHandler(saveSectionEndpoints[section], ({ body: { base_revision, ...content } }) => {
      if (base_revision !== cv.revisions[section]) throw new ApiError('revision_conflict');
      return updateCv({ ...content, revisions: { ...cv.revisions, [section]: base_revision + 1 } });
    });
  }
  api.setHandler(ownCvEndpoints.getOwnCv, () => cv);
  api.setHandler(ownCvEndpoints.recordAppUse, () => cv);
  api.setHandler(ownCvEndpoints.setAvailability, ({ body }) => updateCv(body));
  api.setHandler(ownCvEndpoints.uploadPhoto, () => updateCv({ photo_url: '/photos/new' }));
  api.setHandler(ownCvEndpoints.deletePhoto, () => updateCv({ photo_url: null }));
  api.setHandler(xpEndpoints.listXpRules, () => ({ items: RULE_ITEMS, next_cursor: null }));
  api.setHandler(stackEndpoints.listRanks, () => ({
    items: [
      { activity_id: WAITER, city_id: LYON, position: 4, xp_gap: 30, is_visible: cv.is_visible },
    ],
    next_cursor: null,
  }));
  api.setHandler(stackEndpoints.listNextSteps, () => ({
    items: [
      { section: 'motivation' as const, points: 20, position: 3 },
      { section: 'skills' as const, points: 20, position: 4 },
    ],
    next_cursor: null,
  }));

  return { getCv: () => cv, updateCv };
}
