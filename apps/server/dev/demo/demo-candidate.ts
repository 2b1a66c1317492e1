import type { SectionContents } from '@onhand/core/cv/content';
import type { Locale } from '@onhand/core/locale';

/** Selects the first name, the portrait and the French grammatical forms. */
export type Gender = 'feminine' | 'masculine';

export interface Portrait {
  gender: Gender;
  index: number;
}

export interface DemoCandidate {
  email: string;
  locale: Locale;
  portrait: Portrait | null;
  isAvailable: boolean;
  /** The time since the last use of the app. */
  idleMs: number;
  sections: Partial<SectionContents>;
}
