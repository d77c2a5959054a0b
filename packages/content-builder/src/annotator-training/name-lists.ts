import { isProperNoun, NAME_SHAPES, type NameRole, type NameShape } from '@mandarin/content/annotate';
import type { Entry } from '@mandarin/content/dictionary';
import { toneless } from '@mandarin/content/pinyin';
import { addTo } from '../collections';

export interface ListedName {
  simplified: string;
  shape: NameShape;
}

/** A name of the dictionary, which also shows how its glyphs are read and written in names. */
export interface EntryName extends ListedName {
  entry: Entry;
}

const shapeWith = (roles: readonly NameRole[]): NameShape | undefined =>
  NAME_SHAPES.find((shape) => shape.roles.join() === roles.join());

const PLACE = /county|district|city|town|village|river|mount|lake|prefecture|province|island|temple|bridge/i;
const PERSON_OR_PLACE = new RegExp(`${PLACE.source}|name|capital|state|\\(c?\\.? ?\\d{3,4}|myth`, 'i');
/** Their names are written by meaning, not by sound. */
const WRITES_IN_HAN = /Japan|Korea|Vietnam/;
/** The words for kinds of place, with which a place's name ends. */
const PLACE_ENDING = /[省市县区镇乡村庄屯堡州府郡路街巷山岭峰河江湖溪湾港岛洲寺桥站关]$/;
const HAN_ONLY = /^[\u4e00-\u9fff]+$/;

const LEAST_SOUND_USES = 6;

const lettersOf = (text: string) => text.toLowerCase().replace(/[^a-zü]/g, '');
const repeated = (role: NameRole, times: number) => new Array<NameRole>(Math.max(0, times)).fill(role);
const placeRoles = (length: number): NameRole[] => [...repeated('placeStem', length - 1), 'placeEnding'];
const soundRoles = (length: number): NameRole[] => ['soundFirst', ...repeated('soundMiddle', length - 2), 'soundLast'];

/** The English of a Chinese name is its pinyin, and the capitals of the pinyin show where a surname ends. */
function rolesOf({ simplified, pinyin, senses }: Entry): NameRole[] {
  const syllables = pinyin.split(' ');
  const { length } = syllables;
  if (length === 1) return senses.some((sense) => /^surname /.test(sense)) ? ['surname'] : [];
  const [sense = ''] = senses;
  const spells = (count: number) => lettersOf(sense).includes(lettersOf(toneless(syllables.slice(0, count).join(' '))));
  const capitals = syllables.map((syllable) => Number(/^[A-Z]/.test(syllable))).join('');
  if (spells(length) && /^110?$/.test(capitals) && !PLACE.test(sense.split(/[,(]/)[0]))
    return length === 2 ? ['surname', 'givenLast'] : ['surname', 'givenFirst', 'givenLast'];
  if (PLACE_ENDING.test(simplified)) return spells(length - 1) ? placeRoles(length) : [];
  if (PLACE.test(sense) && spells(length)) return length === 2 ? ['placeStem', 'placeStem'] : [];
  if (WRITES_IN_HAN.test(sense)) return simplified.length === 2 ? ['placeStem', 'placeStem'] : [];
  return /^10+$/.test(capitals) && !spells(length) && /^[A-Z]/.test(sense) && PERSON_OR_PLACE.test(sense)
    ? soundRoles(length)
    : [];
}

/** The parts of 卡尔·马克思, each as an entry of its own. */
function partsOf(entry: Entry): Entry[] {
  const [traditional, pinyin] = [entry.traditional.split('·'), entry.pinyin.split(' · ')];
  const parts = entry.simplified.split('·');
  return parts.length === pinyin.length
    ? parts.map((simplified, at) => ({ ...entry, simplified, traditional: traditional[at], pinyin: pinyin[at] }))
    : [];
}

/** The shape of a place's name, if the spelling ends as one. */
export const placeShapeOf = (simplified: string): NameShape | undefined =>
  PLACE_ENDING.test(simplified) && HAN_ONLY.test(simplified) ? shapeWith(placeRoles(simplified.length)) : undefined;

/** The test for a foreign name also lets in 太平洋 and 联合国, but their glyphs are rare among the rest. */
function withoutStrays(names: readonly EntryName[]): EntryName[] {
  const uses = new Map<string, number>();
  const isForeign = ({ shape }: EntryName) => shape.kind === 'foreign';
  for (const { simplified } of names.filter(isForeign)) for (const glyph of simplified) addTo(uses, glyph);
  const strays = ({ simplified }: EntryName) =>
    [...simplified].filter((glyph) => (uses.get(glyph) ?? 0) < LEAST_SOUND_USES);
  return names.filter((name) => !isForeign(name) || 3 * strays(name).length <= name.simplified.length);
}

export function entryNames(entries: readonly Entry[]): EntryName[] {
  const names = entries
    .filter((entry) => entry.source === 'cedict' && isProperNoun(entry) && entry.variantOf.length === 0)
    .flatMap((whole) => {
      const parts = partsOf(whole);
      return parts.flatMap((entry) => {
        const { simplified } = entry;
        const shape = shapeWith(parts.length > 1 ? soundRoles(simplified.length) : rolesOf(entry));
        return HAN_ONLY.test(simplified) && shape?.roles.length === simplified.length
          ? [{ simplified, shape, entry }]
          : [];
      });
    });
  return withoutStrays(names);
}
