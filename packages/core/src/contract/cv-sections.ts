import * as z from 'zod';
import type { CvSection, SectionContents } from '../cv/content';
import { sectionSchemas } from '../cv/section-schemas';
import { getSaveSectionRoute, type SaveSectionRoute } from './own-cv';

const revisionSchema = z.object({
  base_revision: z
    .int()
    .min(0)
    .optional()
    .describe('The revision that the edit started from. Without it, the save always applies.'),
});
type Revision = z.infer<typeof revisionSchema>;

export interface SaveSectionEndpoint<Section extends CvSection> extends SaveSectionRoute {
  body: z.ZodType<
    SectionContents[Section] & Revision,
    z.input<(typeof sectionSchemas)[Section]> & Revision
  >;
}

function defineSaveEndpoint<Section extends CvSection>(
  section: Section,
): SaveSectionEndpoint<Section> {
  const body: z.ZodType = z.intersection(sectionSchemas[section], revisionSchema);
  return { ...getSaveSectionRoute(section), body: body as SaveSectionEndpoint<Section>['body'] };
}

/** Apart from `own-cv.ts`, so that only the editor loads the phone and skill data. */
export const saveSectionEndpoints: { [Section in CvSection]: SaveSectionEndpoint<Section> } = {
  identity: defineSaveEndpoint('identity'),
  activities: defineSaveEndpoint('activities'),
  locations: defineSaveEndpoint('locations'),
  contracts: defineSaveEndpoint('contracts'),
  salary: defineSaveEndpoint('salary'),
  skills: defineSaveEndpoint('skills'),
  experiences: defineSaveEndpoint('experiences'),
  education: defineSaveEndpoint('education'),
  motivation: defineSaveEndpoint('motivation'),
  slots: defineSaveEndpoint('slots'),
};
