export { HandwritingPad } from './components/handwriting-pad';
export { InkSurface } from './components/ink-surface';
export { PadToggle } from './components/pad-toggle';
