import { createContext, use } from 'react';

const light = {
  background: '#F7F7FA',
  surface: '#FFFFFF',
  /** Tracks, disabled controls and pressed rows. */
  muted: '#EDEDF1',
  border: '#E3E3E8',
  edge: '#CDCDD4',
  scrim: 'rgba(32, 32, 43, 0.5)',
  text: '#20202B',
  softText: '#5C5C6B',
  primary: '#2B7F00',
  primaryEdge: '#1D5700',
  primaryTint: '#E7F7D8',
  primaryTintEdge: '#A5DC7B',
  /** Text on `primaryTint`. */
  primaryInk: '#1D5700',
  /** Text on `primary` and on `danger`. */
  onPrimary: '#FFFFFF',
  progress: '#58C21A',
  bannerStart: '#2B7F00',
  bannerEnd: '#1D5700',
  onBanner: '#FFFFFF',
  reading: '#6B45BE',
  readingTint: '#EFE9FB',
  meaning: '#0B6FB8',
  meaningTint: '#E6F4FE',
  sound: '#B4480B',
  soundTint: '#FFF0E2',
  danger: '#C62828',
  dangerEdge: '#8E1B1B',
  dangerTint: '#FEF2F1',
  tone1: '#C62828',
  tone2: '#9A6200',
  tone3: '#2B7F00',
  tone4: '#0B6FB8',
  tone5: '#5C5C6B',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
/** The colours that have a pale tint to sit on. */
export type Accent = 'primary' | 'reading' | 'meaning' | 'sound' | 'danger';

const dark: Palette = {
  background: '#15151C',
  surface: '#20202B',
  muted: '#2E2E3B',
  border: '#353543',
  edge: '#454556',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#F2F2F6',
  softText: '#B0B0BF',
  primary: '#7AD63F',
  primaryEdge: '#4C9A1B',
  primaryTint: '#22371A',
  primaryTintEdge: '#42702A',
  primaryInk: '#A9E87F',
  onPrimary: '#15151C',
  progress: '#58C21A',
  bannerStart: '#2B7F00',
  bannerEnd: '#1D5700',
  onBanner: '#FFFFFF',
  reading: '#BFA6F7',
  readingTint: '#31284A',
  meaning: '#72BEF7',
  meaningTint: '#17324A',
  sound: '#FFA866',
  soundTint: '#42291A',
  danger: '#FF8F87',
  dangerEdge: '#C2554E',
  dangerTint: '#452222',
  tone1: '#FF8F87',
  tone2: '#EDBB55',
  tone3: '#7AD63F',
  tone4: '#72BEF7',
  tone5: '#B0B0BF',
};

export const PALETTES = { light, dark };

/** One listener to the system's colour scheme feeds this, where a screen's hundreds of texts would each add their own. */
export const PaletteContext = createContext<Palette>(light);

export const usePalette = (): Palette => use(PaletteContext);
