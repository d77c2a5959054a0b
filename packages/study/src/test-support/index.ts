export { logAt, nthGlyph } from './records';
