export const COLORS = {
  surface: '#FFFFFF',
  background: '#F7F5F0',
  line: '#E5E1D8',
  ink: '#17201C',
  muted: '#59645E',
  brand: '#0B6B4F',
  brandSoft: '#E3F2EB',
};

export interface TextStyle {
  weight: '400Regular' | '500Medium' | '600SemiBold' | '800ExtraBold';
  size: number;
  color: string;
}

export const TEXT_STYLES = {
  name: { weight: '800ExtraBold', size: 30, color: COLORS.ink },
  headline: { weight: '600SemiBold', size: 12, color: COLORS.brand },
  heading: { weight: '800ExtraBold', size: 14, color: COLORS.ink },
  title: { weight: '600SemiBold', size: 11.5, color: COLORS.ink },
  organization: { weight: '500Medium', size: 10.5, color: COLORS.brand },
  body: { weight: '400Regular', size: 10, color: COLORS.ink },
  detail: { weight: '400Regular', size: 9.5, color: COLORS.muted },
  chip: { weight: '600SemiBold', size: 9.5, color: COLORS.brand },
  caption: { weight: '400Regular', size: 8.5, color: COLORS.muted },
} satisfies Record<string, TextStyle>;

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 44, bottomMargin: 50 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CONTENT_RIGHT = PAGE.width - PAGE.margin;
