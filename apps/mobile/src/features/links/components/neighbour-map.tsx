import { LINK_KINDS, type LinkedGlyph, type LinkKind } from '@mandarin/content/links';
import { markedPinyin } from '@mandarin/content/pinyin';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { useLearnedIds } from '@/features/study/queries';
import { corner, relief, space, usePalette, type Accent } from '@/theme';
import { nodeSizeIn, placeOf } from '../map-layout';
import { joined, printable } from '../wording';
import { PartGlyph } from './part-glyph';

const LARGEST_SIDE = 480;
const CENTRE_SCALE = 1.35;
const GLYPH_SHARE = 0.72;

/** Each kind has a line of its own as well as a colour. */
export const KIND_LOOKS: Record<LinkKind, { accent: Accent; dashes?: number[] }> = {
  radical: { accent: 'meaning' },
  sound: { accent: 'sound', dashes: [8, 5] },
  shape: { accent: 'reading', dashes: [2, 4] },
};

interface NeighbourMapProps {
  centre: LinkedGlyph;
  neighbours: Record<LinkKind, LinkedGlyph[]>;
  onRecentre: (glyph: string) => void;
}

export function NeighbourMap({ centre, neighbours, onRecentre }: NeighbourMapProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const learnedIds = useLearnedIds();
  const side = Math.min(LARGEST_SIDE, useWindowDimensions().width - 2 * space.lg);
  const [middle, size] = [side / 2, nodeSizeIn(side)];
  const nodes = LINK_KINDS.flatMap((kind) =>
    neighbours[kind].map((entry, index) => ({ kind, entry, ...placeOf(kind, index, side) })),
  );
  const box = (x: number, y: number, width: number) => ({
    left: x - width / 2,
    top: y - width / 2,
    width,
    height: width,
  });

  return (
    <View style={[styles.map, { width: side, height: side }]}>
      <Svg width={side} height={side}>
        {nodes.map(({ kind, entry, x, y }) => {
          const { accent, dashes } = KIND_LOOKS[kind];
          return (
            <Fragment key={entry.glyph}>
              <Line
                x1={middle}
                y1={middle}
                x2={x}
                y2={y}
                stroke={palette[accent]}
                strokeWidth={relief.border}
                strokeDasharray={dashes}
              />
              <Circle
                cx={x}
                cy={y}
                r={size / 2}
                fill={palette[`${accent}Tint`]}
                stroke={palette[accent]}
                strokeWidth={relief.border}
              />
            </Fragment>
          );
        })}
        <Circle
          cx={middle}
          cy={middle}
          r={(CENTRE_SCALE * size) / 2}
          fill={palette.surface}
          stroke={palette.text}
          strokeWidth={relief.border}
        />
      </Svg>
      {/* Screen readers and keyboards can't reach shapes in a drawing, so the glyphs are buttons laid over it. */}
      <View style={[styles.node, box(middle, middle, CENTRE_SCALE * size)]}>
        <PartGlyph entry={centre} size={CENTRE_SCALE * GLYPH_SHARE * size} />
      </View>
      {nodes.map(({ kind, entry, x, y }) => {
        const isLearned = learnedIds.has(entry.id);
        const label = joined(
          ', ',
          printable(entry.glyph),
          markedPinyin(entry.readings[0] ?? ''),
          t(`links.map.kind.${kind}`),
          isLearned && t('common.learned'),
        );
        return (
          <Tappable
            key={entry.glyph}
            aria-label={label}
            onPress={() => onRecentre(entry.glyph)}
            style={[styles.node, box(x, y, size)]}
          >
            <PartGlyph entry={entry} size={GLYPH_SHARE * size} />
            {isLearned && (
              <View style={[styles.tick, { backgroundColor: palette.surface }]}>
                <Icon name="check-circle" color="primary" size={space.lg} />
              </View>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { alignSelf: 'center' },
  node: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
  tick: { position: 'absolute', top: 0, right: 0, borderRadius: corner.pill },
});
