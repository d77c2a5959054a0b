import { shareSound, type Resemblance } from '@mandarin/content/links';
import type { Script } from '@mandarin/content/text';
import { groupBy } from '../collections';
import type { Step } from '../pipeline/step';
import { strokesStep } from '../strokes/strokes-step';
import { unboxed } from '../strokes/unboxed';
import { closestTo, confusablePairs, withKnownPairs } from './look-alikes/closest';
import { unitsOf, type Figure } from './look-alikes/comparison';
import { differenceBetween } from './look-alikes/difference';
import { distinctiveInk } from './look-alikes/ink';
import { readWrittenPairs, WRITTEN_SETS_FILE } from './look-alikes/written-sets';
import { rosterStep } from './roster-step';
import { readDrawings } from './sources/read-sources';
import { structureStep } from './structure-step';
import { soundsOf } from './structure/split';

const SCRIPTS: readonly Script[] = ['simplified', 'traditional'];

/** The glyphs that each glyph is easily taken for, in each script that writes it. */
export const lookAlikesStep: Step<Map<string, Resemblance[]>> = {
  name: 'look-alikes',
  module: import.meta.url,
  needs: [rosterStep, strokesStep, structureStep],
  inputs: [WRITTEN_SETS_FILE],
  seconds: 20,
  async run({ dataOf }) {
    const [roster, strokes, anatomies] = [dataOf(rosterStep), dataOf(strokesStep), dataOf(structureStep)];
    const drawings = [...readDrawings(strokes)].filter(([glyph]) => roster.has(glyph));
    const inks = distinctiveInk(drawings.map(([glyph]) => strokes.get(glyph)?.strokes ?? []));
    const figures = drawings.map(([glyph, { lines, shape }], index): Figure => {
      const units = unitsOf(glyph, lines.length, anatomies.get(glyph)?.parts ?? []);
      const medians = strokes.get(glyph)?.strokes.map(({ median }) => unboxed(median)) ?? [];
      return { glyph, lines, medians, shape, ink: inks[index], units };
    });

    const isCommon = (glyph: string) => Boolean(roster.get(glyph)?.common);
    const levelOf = (glyph: string) => roster.get(glyph)?.level ?? null;
    const [common, rare] = [true, false].map((wanted) => figures.filter(({ glyph }) => isCommon(glyph) === wanted));
    // Two ways to write one character are not a confusion, and 汙 is even drawn as 污.
    const computed = confusablePairs(common, rare, levelOf).filter(
      ({ one, other }) => roster.get(one.glyph)?.id !== roster.get(other.glyph)?.id,
    );
    const byGlyph = new Map(figures.map((figure) => [figure.glyph, figure]));
    const known = readWrittenPairs().map((pair) => pair.flatMap((glyph) => byGlyph.get(glyph) ?? []));
    const pairs = withKnownPairs(
      computed,
      known.filter(({ length }) => length === 2),
    );

    const withSounds = (glyph: string) => ({ glyph, sounds: soundsOf(anatomies.get(glyph)?.parts) });
    const links = SCRIPTS.flatMap((script) => {
      const isWritten = ({ glyph }: Figure) => roster.get(glyph)?.scripts.includes(script);
      const lists = closestTo(
        pairs.filter(({ one, other }) => isWritten(one) && isWritten(other)),
        isCommon,
        (one, other) => shareSound(withSounds(one), withSounds(other)),
      );
      return [...lists].flatMap(([owner, others]) => others.map((other, place) => ({ owner, other, place, script })));
    });
    const data = new Map<string, Resemblance[]>();
    for (const [owner, own] of groupBy(links, (link) => link.owner)) {
      const resemblances = [
        ...groupBy(
          own.sort((a, b) => a.place - b.place),
          (link) => link.other,
        ),
      ].map(([other, inScripts]): Resemblance => ({
        glyph: other.glyph,
        scripts: inScripts.map(({ script }) => script),
        contrast: differenceBetween(owner, other),
      }));
      data.set(owner.glyph, resemblances);
    }
    return { data };
  },
};
