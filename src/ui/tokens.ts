/** The meaning of a coloured element. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

type ToneColors = {
  /** Dots, bars and icon tiles. */
  shape: string;
  text: string;
  /** The background of chips and notices. */
  tint: string;
};

export type Colors = Record<Tone, ToneColors> & {
  page: string;
  card: string;
  /** The selected segment of a control. */
  raised: string;
  text: string;
  mutedText: string;
  /** Text on a background of the `text` colour. */
  invertedText: string;
  fill: string;
  separator: string;
  functionText: string;
};

export const LIGHT_COLORS: Colors = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  text: '#000000',
  mutedText: '#3C3C43C7',
  invertedText: '#FFFFFF',
  fill: '#7878801F',
  separator: '#E3E3E8',
  functionText: '#7A2FC0',
  neutral: { shape: '#8E8E93', text: '#55555B', tint: '#7878801F' },
  accent: { shape: '#007AFF', text: '#005BC4', tint: '#007AFF1F' },
  success: { shape: '#34C759', text: '#176F2C', tint: '#34C7591F' },
  warning: { shape: '#FF9500', text: '#A14200', tint: '#FF95001F' },
  danger: { shape: '#FF3B30', text: '#C00012', tint: '#FF3B301F' },
};

export const DARK_COLORS: Colors = {
  page: '#141414',
  card: '#242428',
  raised: '#4A4A4F',
  text: '#F2F2ED',
  mutedText: '#EBE6DC9E',
  invertedText: '#141414',
  fill: '#76768033',
  separator: '#38383B',
  functionText: '#C9A2FF',
  neutral: { shape: '#8E8E93', text: '#BDBAB3', tint: '#76768033' },
  accent: { shape: '#0A84FF', text: '#5CABFF', tint: '#0A84FF1F' },
  success: { shape: '#30D158', text: '#30D158', tint: '#30D1581F' },
  warning: { shape: '#FF9F0A', text: '#FF9F0A', tint: '#FF9F0A1F' },
  danger: { shape: '#FF453A', text: '#FF7B73', tint: '#FF453A1F' },
};

/** Solid fills that are the same in both schemes. Their content is `ON_SOLID_COLOR`. */
export const TILE_COLORS = {
  blue: '#0A84FF',
  orange: '#FF9F0A',
  indigo: '#5E5CE6',
  green: '#2FB350',
  red: '#FF453A',
  teal: '#0F766E',
  gray: '#8E8E93',
};
export const AVATAR_COLORS = ['#7C5CD6', '#0F766E', '#2F6FD0', '#B4532A', '#B03A72', '#4D7C0F'] as const;
export const INACTIVE_AVATAR_COLOR = '#66666E';
export const DESTRUCTIVE_FILL_COLOR = '#D70015';
export const ON_SOLID_COLOR = '#FFFFFF';

export const BRAND_COLORS = { background: '#0B3B3A', row: '#8AA39E', highlight: '#2DD4BF' };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { tile: 8, notice: 12, control: 16, card: 22, sheet: 32, capsule: 999 };
export const TOUCH_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;
export const FLOATING_SHADOW = '0px 4px 20px rgba(0, 0, 0, 0.14)';

export const MAX_FONT_SCALE = 2;
/** For grids, chips and bars, whose height is fixed. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const MOTION = { pressScale: 0.97, pressDurationMs: 220, sheetDurationMs: 260, toastDurationMs: 180 };
