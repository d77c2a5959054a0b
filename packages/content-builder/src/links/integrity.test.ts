// What must hold for every glyph of the built pack.
import { taughtCharacters } from '@mandarin/content/characters';
import {
  allParts,
  characterLinks,
  isInSystemFonts,
  linkCatalogue,
  neighboursOf,
  type CharacterLinks,
  type GlyphPart,
  type Side,
} from '@mandarin/content/links';
import { strokesOfGlyphs } from '@mandarin/content/strokes';
import { describe, expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';

const pack = await openBuiltPack();
const catalogue = await linkCatalogue(pack);
const taught = await taughtCharacters(pack);
const drawings = await strokesOfGlyphs(pack, [...catalogue.byGlyph.keys()]);
const strokeCount = (glyph: string) => drawings.get(glyph)?.strokes.length ?? 0;
const markedIn = ({ strokes, spans }: Side) => [...strokes, ...spans.map(({ stroke }) => stroke)];

test('every glyph and part can be shown: by the system font, from its own strokes, or from an excerpt', () => {
  const unshowable = catalogue.entries.filter(
    ({ glyph, excerpt }) =>
      !isInSystemFonts(glyph) && !drawings.has(glyph) && !(excerpt && drawings.has(excerpt.glyph)),
  );
  expect(unshowable.map(({ glyph }) => glyph)).toEqual([]);
});

describe.each(['simplified', 'traditional'] as const)('in %s', async (script) => {
  const all = new Map<string, CharacterLinks>();
  for (const { glyph } of catalogue.entries) {
    const links = await characterLinks(pack, glyph, script);
    if (links) all.set(glyph, links);
  }
  const offenders = (isWrong: (links: CharacterLinks) => unknown) =>
    [...all.values()].filter(isWrong).map(({ glyph }) => glyph);
  const taughtLinks = taught.map((character) => all.get(character[script]));

  test('every taught character has a radical and strokes, and at least 2,050 have a sound part', () => {
    expect(
      taught.filter((character, index) => !taughtLinks[index]?.radical || !strokeCount(character[script])),
    ).toEqual([]);
    expect(taughtLinks.filter((links) => links?.entry?.sounds.length).length).toBeGreaterThanOrEqual(2050);
  });

  test('no link dangles', () => {
    const targetsOf = ({ entry, parts }: CharacterLinks) => [
      ...allParts(parts).flatMap(({ glyph, standsFor }) => [glyph, standsFor]),
      ...(entry?.sounds ?? []),
      entry?.meaningPart?.glyph,
      entry?.radical,
      entry?.radicalForm,
    ];
    expect(all.size).toBe(catalogue.entries.length);
    expect(offenders((links) => targetsOf(links).some((target) => target && !all.has(target)))).toEqual([]);
    expect(
      offenders(({ entry, radical }) => entry?.scripts.length && !radical?.radical.forms.includes(radical.form.glyph)),
    ).toEqual([]);
  });

  test('no character links to itself', () => {
    const linkedFrom = (links: CharacterLinks) => [
      ...allParts(links.parts).map(({ glyph }) => glyph),
      ...(links.entry?.sounds ?? []),
      ...links.lookAlikes.map(({ entry }) => entry.glyph),
      ...links.appearsIn.flatMap(({ members }) => members.map(({ glyph }) => glyph)),
      ...Object.values(neighboursOf(links, 5)).flatMap((neighbours) => neighbours.map(({ glyph }) => glyph)),
      links.divergentForm?.glyph,
    ];
    expect(offenders((links) => linkedFrom(links).includes(links.glyph))).toEqual([]);
  });

  test('every series is mutual', () => {
    const listsBack = (member: string, head: string, glyph: string) =>
      all
        .get(member)
        ?.families.some(
          (family) =>
            family.head.glyph === head && (head === glyph || family.members.some((other) => other.glyph === glyph)),
        );
    const isOneSided = ({ glyph, entry, families }: CharacterLinks) =>
      entry?.scripts.includes(script) &&
      families.some(({ head, members }) => members.some((member) => !listsBack(member.glyph, head.glyph, glyph)));
    expect(offenders(isOneSided)).toEqual([]);
  });

  test('the parts of a glyph hold each of its strokes once, at every depth', () => {
    const covers = (parts: readonly GlyphPart[], strokes: readonly number[]): boolean =>
      !parts.length ||
      (parts
        .flatMap((part) => part.strokes)
        .sort((a, b) => a - b)
        .join() === strokes.join() &&
        parts.every((part) => part.strokes.length > 0 && covers(part.parts, part.strokes)));
    expect(offenders(({ glyph, parts }) => !covers(parts, [...Array(strokeCount(glyph)).keys()]))).toEqual([]);
  });

  test('there are at most 12 look-alikes, each of the same script and with a difference to show', () => {
    const isWrong = ({ glyph, lookAlikes, script: own }: CharacterLinks) =>
      lookAlikes.length > 12 ||
      lookAlikes.some(
        ({ entry, contrast: { kind, sides } }) =>
          !entry.scripts.includes(own) ||
          (['strokes', 'reach', 'moved'].includes(kind) && !sides.flatMap(markedIn).length) ||
          [glyph, entry.glyph].some((drawn, at) => markedIn(sides[at]).some((stroke) => stroke >= strokeCount(drawn))),
      );
    expect(offenders(isWrong)).toEqual([]);
  });

  test('a common look-alike lists the glyph back, unless its own list is full', () => {
    const isOneSided = ({ glyph, entry: own, lookAlikes }: CharacterLinks) =>
      own?.common &&
      own.scripts.includes(script) &&
      lookAlikes.some(({ entry }) => {
        const back = all.get(entry.glyph)?.lookAlikes ?? [];
        return back.length < 8 && lookAlikes.length <= 8 && !back.some((lookAlike) => lookAlike.entry.glyph === glyph);
      });
    expect(offenders(isOneSided)).toEqual([]);
  });
});
