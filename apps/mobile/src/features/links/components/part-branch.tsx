import {
  hasLearnedPart,
  isInSystemFonts,
  type CharacterLinks,
  type GlyphPart,
  type Knowledge,
} from '@mandarin/content/links';
import type { TFunction } from 'i18next';
import { View } from 'react-native';
import { GlyphDrawing } from '@/features/strokes';
import { useKeptState } from '@/hooks/use-kept-state';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { relief, space, themedStyles, type ColorName } from '@/theme';
import { t } from '@/common/i18n';
import { openCharacter, openRadical } from '../navigation';
import { useKnowledge } from '../queries';
import { areLit, colorStrokes } from '../stroke-colors';
import { describePart, joined, printable } from '../wording';
import { PartRow } from './part-row';

export const PART_SIZE = 40;
const MOST_HOLDERS = 4;

export interface Lighting {
  lit: readonly number[] | undefined;
  onLight: (strokes: readonly number[] | undefined) => void;
}

interface PartBranchProps extends Lighting {
  links: CharacterLinks;
  part: GlyphPart;
  color: ColorName;
  isNested?: boolean;
}

export const isRadicalPart = ({ radical }: CharacterLinks, part: GlyphPart): boolean =>
  part.glyph === radical?.form.glyph && part.strokes.join() === radical.strokes.join();

export function radicalLink(t: TFunction, { radical, script }: CharacterLinks) {
  if (!radical) return undefined;
  const name = t('links.radical.named', { name: joined(' ', printable(radical.form.glyph), radical.radical.name) });
  return {
    label: t('links.open', { name }),
    onPress: () => openRadical(radical.radical.glyph, radical.form.glyph, script),
  };
}

/** That the learner has learned a part, or else where they have met it. */
function acquaintanceWith(t: TFunction, knowledge: Knowledge, whole: string, { glyph, standsFor, role }: GlyphPart) {
  if (!glyph) return undefined;
  if (hasLearnedPart(knowledge, { glyph, standsFor: role === 'shorthand' ? null : standsFor })) return t('links.known');
  const holders = (knowledge.metIn.get(glyph) ?? []).map((entry) => entry.glyph).filter((other) => other !== whole);
  return holders.length ? t('links.metIn', { glyphs: holders.slice(0, MOST_HOLDERS).join(' ') }) : undefined;
}

/** One part of a glyph, which opens to the parts within it. */
export function PartBranch({ links, part, color, isNested, lit, onLight }: PartBranchProps) {
  const write = useReadingWriter();
  const styles = useStyles();
  // A part that the learner can't name is explained by what is within it.
  const [isOpen, setIsOpen] = useKeptState(
    `part ${part.glyph} ${part.strokes.join()}`,
    part.role !== 'shorthand' && !isInSystemFonts(part.glyph ?? '') && !part.standsFor,
  );
  const knowledge = useKnowledge(links.catalogue, links.script);
  const isLit = areLit(part.strokes, lit);
  const role = t(`links.role.${part.role}`);
  const description = describePart(t, write, links, part);
  const isRadical = !isNested && isRadicalPart(links, part);
  const target = (part.role === 'sound' ? part.standsFor : null) ?? part.glyph ?? part.standsFor;
  const link = target
    ? { label: t('links.open', { name: printable(target) || description }), onPress: () => openCharacter(target) }
    : undefined;

  function toggle() {
    const lights = part.parts.length ? !isOpen || !isLit : !isLit;
    onLight(lights ? part.strokes : undefined);
    setIsOpen(lights);
  }

  return (
    <>
      <PartRow
        drawing={
          <GlyphDrawing
            glyph={links.glyph}
            only={part.strokes}
            colors={colorStrokes(part.strokes, color)}
            size={PART_SIZE}
            label={printable(part.glyph) || undefined}
          />
        }
        title={isNested ? description : isRadical ? t('links.alsoRadical', { role }) : role}
        detail={isNested ? undefined : description}
        known={acquaintanceWith(t, knowledge, links.glyph, part)}
        color={isNested ? 'softText' : color}
        isLit={isLit}
        isOpen={part.parts.length ? isOpen : undefined}
        onPress={toggle}
        link={isRadical ? radicalLink(t, links) : link}
      />
      {isOpen && part.parts.length > 0 && (
        <View style={styles.inner}>
          {part.parts.map((inner) => (
            <PartBranch key={inner.strokes[0]} {...{ links, color, lit, onLight }} part={inner} isNested />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  inner: {
    gap: space.xs,
    marginLeft: space.md,
    paddingLeft: space.xs,
    borderLeftWidth: relief.border,
    borderLeftColor: palette.border,
  },
}));
