// The notation of the divisions that we write ourselves, such as "责 ⿱ 龶<朿(1-4)s 贝m".
import { join } from 'node:path';
import { LAYOUTS, PART_ROLES, type GlyphPart, type Layout, type PartRole } from '@mandarin/content/links';
import { CorpusError } from '../../corpora/corpus-error';
import { WRITTEN_FOLDER } from '../../paths';
import { without } from '../shapes';
import type { WrittenGlyphLine } from '../written-lines';

export const WRITTEN_PARTS_FOLDER = join(WRITTEN_FOLDER, 'parts');

const PART = /^(\?|\P{ASCII})(?:<(\P{ASCII}))?(?:\(([\d,-]+)\))?([msph])?$/u;
const ROLE_SIGNS: Readonly<Record<PartRole, string>> = {
  shape: '',
  meaning: 'm',
  sound: 's',
  picture: 'p',
  shorthand: 'h',
};
const LAYOUT_SIGNS: Readonly<Record<Layout, string>> = {
  'left-right': '⿰',
  'top-bottom': '⿱',
  'half-enclosed': '⿸',
  enclosed: '⿴',
  triangle: '△',
  overlaid: '⿻',
  single: '□',
};

export interface WrittenSplit {
  /** Left out where it is to be measured. */
  layout: Layout | undefined;
  parts: Omit<GlyphPart, 'parts'>[];
}

/** "1-3,8" as indexes from 0. */
const strokesIn = (ranges: string): number[] =>
  ranges.split(',').flatMap((range) => {
    const [first, last = first] = range.split('-').map(Number);
    return Array.from({ length: last - first + 1 }, (_, step) => first - 1 + step);
  });

function rangesOf(strokes: readonly number[]): string {
  const starts = strokes.filter((stroke) => !strokes.includes(stroke - 1));
  const ends = strokes.filter((stroke) => !strokes.includes(stroke + 1));
  return starts.map((start, at) => [...new Set([start + 1, ends[at] + 1])].join('-')).join(',');
}

export function parseSplit(
  { file, number, glyph, fields }: WrittenGlyphLine,
  strokeCountOf: (glyph: string) => number,
): WrittenSplit {
  const fault = (problem: string) => new CorpusError(file, number, `${glyph}: ${problem}`);
  const layout = LAYOUTS.find((one) => LAYOUT_SIGNS[one] === fields[0]);
  const texts = layout ? fields.slice(1) : fields;
  let free = [...Array(strokeCountOf(glyph)).keys()];
  const parts = texts.map((text, index) => {
    const [, name, standsFor = null, ranges, sign = ''] = PART.exec(text) ?? [];
    if (!name) throw fault(`"${text}" is not a part`);
    const usualCount = index === texts.length - 1 ? free.length : strokeCountOf(name);
    const strokes = ranges ? strokesIn(ranges) : free.slice(0, usualCount);
    if (!strokes.length || without(strokes, free).length) throw fault(`"${text}" needs strokes that are still free`);
    free = without(free, strokes);
    const role = PART_ROLES.find((one) => ROLE_SIGNS[one] === sign) ?? 'shape';
    return { glyph: name === '?' ? null : name, standsFor, role, strokes };
  });
  if (parts.length === 1) throw fault('one part is no division');
  if (parts.length && free.length) throw fault(`no part has the strokes ${rangesOf(free)}`);
  return { layout, parts };
}

/** The inverse of `parseSplit`. Strokes are given only where they aren't the usual ones. */
export function notationOf(
  layout: Layout,
  parts: WrittenSplit['parts'],
  strokeCountOf: (glyph: string) => number,
): string {
  let free = parts.flatMap(({ strokes }) => strokes).sort((a, b) => a - b);
  const texts = parts.map(({ glyph, standsFor, role, strokes }, index) => {
    const usual = free.slice(0, index === parts.length - 1 ? undefined : glyph ? strokeCountOf(glyph) : 0);
    free = without(free, strokes);
    const ranges = usual.join() === strokes.join() ? '' : `(${rangesOf(strokes)})`;
    return `${glyph ?? '?'}${standsFor ? `<${standsFor}` : ''}${ranges}${ROLE_SIGNS[role]}`;
  });
  return [LAYOUT_SIGNS[layout], ...texts].join(' ');
}
