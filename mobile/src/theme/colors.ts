const light = {
  page: '#FFFFFF',
  bar: '#FFFFFF',
  panel: '#F8FAFC',
  card: '#FFFFFF',
  field: '#F1F5F9',
  chip: '#E2E8F0',
  line: '#E2E8F0',
  ink: '#0F172A',
  muted: '#475569',
  accent: '#2563EB',
  accentText: '#2563EB',
  onAccent: '#FFFFFF',
  ownBubble: '#E0F2FE',
  otherBubble: '#F1F5F9',
  danger: '#DC2626',
  dangerText: '#DC2626',
  online: '#16A34A',
  surround: '#F1F5F9',
  well: '#F1F5F9',
  tint: '#DBEAFE',
  pressed: 'rgba(15, 23, 42, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.16)',
  inverse: '#1E293B',
  onInverse: '#F8FAFC',
  viewer: '#000000',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  ...light,
  page: '#121212',
  bar: '#1B1B1B',
  panel: '#1E1E1E',
  card: '#262626',
  field: '#202020',
  chip: '#2F2F2F',
  line: 'rgba(255, 255, 255, 0.1)',
  ink: 'rgba(255, 255, 255, 0.88)',
  muted: 'rgba(255, 255, 255, 0.55)',
  accentText: '#60A5FA',
  ownBubble: '#273346',
  otherBubble: '#262626',
  dangerText: '#F87171',
  online: '#4ADE80',
  surround: '#0A0A0A',
  well: '#2A2A2A',
  tint: '#1B2A45',
  pressed: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.6)',
  inverse: '#E2E8F0',
  onInverse: '#0F172A',
};

export type Scheme = 'light' | 'dark';

export const palettes: Record<Scheme, Palette> = { light, dark };

/** Grounds for white initials, in both schemes. */
export const avatarColors = [
  '#2563EB',
  '#7C3AED',
  '#BE185D',
  '#C2410C',
  '#A16207',
  '#15803D',
  '#0F766E',
  '#0369A1',
];
