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
};

export const palettes: Record<'light' | 'dark', Palette> = { light, dark };
