export { BrushedStroke } from './components/brushed-stroke';
export { GlyphDrawing } from './components/glyph-drawing';
export { GuideLines } from './components/guide-lines';
export { MainlandNote, StandardName } from './components/standard-notes';
export { StrokeOrder } from './components/stroke-order';
export { GRID_SIDE, StrokeOrderFrame } from './components/stroke-order-frame';
export { useGlyphStrokes } from './queries';
export type { StrokeColors } from './types';
