import { legalEndpoints } from '@onhand/core/contract/legal';
import { getClientLocale } from '../../http/client';
import { defineRoute } from '../../http/route';
import type { Feature } from '../../lib/feature';
import { parseMarkdown } from './parse-markdown';
import { readLegalText } from './read-legal-text';

export const legalFeature: Feature = {
  routes: [
    defineRoute(legalEndpoints.getDocument, async ({ services, params, query, request }) => {
      const locale = query.locale ?? getClientLocale(request);
      const markdown = await readLegalText(services.config, params.document, locale);
      return { blocks: parseMarkdown(markdown) };
    }),
  ],

  async exportUserData({ db }, user) {
    const acceptance = await db
      .selectFrom('legal_acceptances')
      .innerJoin('legal_versions', 'legal_versions.version', 'legal_acceptances.version')
      .select(['accepted_at', 'minimum_age', 'legal_versions.version', 'terms', 'privacy'])
      .where('user_id', '=', user.id)
      .executeTakeFirst();
    return { legal_acceptance: acceptance };
  },
};
