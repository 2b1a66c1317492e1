/** Background and foreground pairs for tags and banners. */
export const TONES = {
  brand: { backgroundClass: 'bg-brand-soft', color: 'brand' },
  neutral: { backgroundClass: 'bg-line', color: 'ink' },
  danger: { backgroundClass: 'bg-danger-soft', color: 'danger' },
} as const;

export type Tone = keyof typeof TONES;
