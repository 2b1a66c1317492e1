import * as z from 'zod';
import type { CvSection, SectionContents } from '../cv/content';
import { sectionSchemas } from '../cv/section-schemas';
import type { Endpoint } from './endpoint';
import { ownCvSchema } from './own-cv';

const revisionSchema = z.object({
  base_revision: z
    .int()
    .min(0)
    .optional()
    .describe('The revision that the edit started from. Without it, the save always applies.'),
});
type Revision = z.infer<typeof revisionSchema>;

export interface SaveSectionEndpoint<Section extends CvSection> extends Omit<
  Endpoint,
  'params' | 'query'
> {
  method: 'PUT';
  path: `/me/cv/${Section}`;
  access: 'seeker';
  response: typeof ownCvSchema;
  body: z.ZodType<
    SectionContents[Section] & Revision,
    z.input<(typeof sectionSchemas)[Section]> & Revision
  >;
}

function defineSaveEndpoint<Section extends CvSection>(
  section: Section,
): SaveSectionEndpoint<Section> {
  const body: z.ZodType = z.intersection(sectionSchemas[section], revisionSchema);
  return {
    method: 'PUT',
    path: `/me/cv/${section}`,
    summary: `Replace the ${section} section`,
    access: 'seeker',
    body: body as SaveSectionEndpoint<Section>['body'],
    response: ownCvSchema,
    errors: ['revision_conflict'],
  };
}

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
