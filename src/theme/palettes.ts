const light = {
  ground: '#F2F2F7',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  inset: '#EBEBF0',
  track: '#DEDEE3',
  hairline: '#C6C6C8',
  scrim: 'rgba(0, 0, 0, 0.35)',
  text: '#000000',
  detail: '#616166',
  accent: '#0062CF',
  accentFill: '#0066D6',
  accentWash: '#DCE8F8',
  onFill: '#FFFFFF',
  danger: '#D70015',
  recordFill: '#FF3B30',
  thumb: '#FFFFFF',
  whiteKey: '#FFFFFF',
  blackKey: '#1C1C1E',
  onWhiteKey: '#616166',
  left: '#A34700',
  right: '#00688A',
  back: '#8435AB',
  forward: '#1A6E2F',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  ground: '#000000',
  card: '#1C1C1E',
  raised: '#29292C',
  inset: '#2C2C2E',
  track: '#38383B',
  hairline: '#434346',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#FFFFFF',
  detail: '#A6A6AD',
  accent: '#409CFF',
  accentFill: '#0A70E3',
  accentWash: '#06203C',
  danger: '#FF6158',
  recordFill: '#FF453A',
  whiteKey: '#F2F2F7',
  left: '#FF9F0A',
  right: '#64D2FF',
  back: '#D48CF8',
  forward: '#30D158',
};

export const PALETTES = { light, dark };
