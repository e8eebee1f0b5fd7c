import type { ItemKind } from '../types/diary';

export const colors = {
  page: '#0d0d1a',
  card: '#1a1a2e',
  border: '#2d2d44',
  input: '#2d2d44',
  /** A chosen answer that is drawn quietly. */
  chosen: '#4a4a68',
  outline: '#787878',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  paper: '#ffffff',
  text: '#ffffff',
  secondary: '#aaaaaa',
  faint: '#999999',
  accent: '#00B894',
  onAccent: '#0d0d1a',
  lavender: '#A29BFE',
  amber: '#FFD93D',
  amberShade: '#2e2a1e',
  aqua: '#4ECDC4',
  coral: '#FF6B6B',
} as const;
export type ColorName = keyof typeof colors;

/** Tells the card's sections apart. No colour grades an answer. */
export const kindColors: Record<ItemKind, ColorName> = {
  emotion: 'lavender',
  urge: 'amber',
  target: 'aqua',
  skill: 'accent',
  amount: 'aqua',
  medication: 'lavender',
};

export const radius = { card: 14, button: 12, input: 10, chip: 20, sheet: 20 } as const;
export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;

export const typeScale = {
  title: { fontSize: 26, fontWeight: '800' },
  sheetTitle: { fontSize: 20, fontWeight: '700' },
  row: { fontSize: 15, fontWeight: '600' },
  item: { fontSize: 14, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  section: { fontSize: 12, fontWeight: '700', letterSpacing: 1.5, textTransform: 'uppercase' },
} as const;

export const TOUCH_SIZE = 44;
/** Below it, rows and bars give up their spare room. */
export const SMALL_PHONE_WIDTH = 360;
export const PAGE_MAX_WIDTH = 640;
export const PRESSED_OPACITY = 0.6;
export const FADE_MS = 250;
