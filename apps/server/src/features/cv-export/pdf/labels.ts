import { CV_LABELS } from '@onhand/core/cv/labels';
import type { Locale } from '@onhand/core/locale';

const ENGLISH_LABELS = {
  ...CV_LABELS.en,
  motivation: 'About me',
  qrCaption: 'Scan for my live CV',
  contractsPrefix: 'Contracts:',
  salaryPrefix: 'Expected pay:',
};

export const LABELS: Record<Locale, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  fr: {
    ...CV_LABELS.fr,
    motivation: 'À propos de moi',
    qrCaption: 'Mon CV en ligne',
    contractsPrefix: 'Contrats :',
    salaryPrefix: 'Salaire souhaité :',
  },
};
