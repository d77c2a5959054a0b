export { LATER_RECORDS, logAt, nthGlyph } from './records';
