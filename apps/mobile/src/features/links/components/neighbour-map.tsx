import { LINK_KINDS, mainReading, type LinkedGlyph, type LinkKind } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PinyinText } from '@/components/pinyin-text';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useLearnedIds } from '@/study/queries';
import { raised, relief, space, textSize, usePalette, type Accent } from '@/theme';
import { MAP_CELLS, PLACES } from '../map-layout';
import { openCharacter } from '../navigation';
import { firstMeaning, joined, printable } from '../wording';
import { CaptionTile } from './caption-tile';
import { PartGlyph } from './part-glyph';

const LARGEST_WIDTH = 480;
const GLYPH_SIZE = { neighbour: 34, centre: 64 };
/** A cell holds a glyph with its frame, and two lines of text that grow with the learner's text size. */
const CELL_HEIGHT = { fixed: 52, text: 32 };
const CENTRE_CELLS = 1.5;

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
  const write = useReadingWriter();
  const palette = usePalette();
  const learnedIds = useLearnedIds();
  const window = useWindowDimensions();
  const width = Math.min(LARGEST_WIDTH, window.width - 2 * space.lg);
  const cell = { width: width / MAP_CELLS, height: CELL_HEIGHT.fixed + CELL_HEIGHT.text * window.fontScale };
  const height = MAP_CELLS * cell.height;
  const pointOf = (kind: LinkKind, index: number) => {
    const [column, row] = PLACES[kind][index];
    return [(column + 0.5) * cell.width, (row + 0.5) * cell.height];
  };
  const boxAt = ([x, y]: number[], cells = 1) => ({
    left: x - (cells * cell.width) / 2,
    top: y - (cells * cell.height) / 2,
    width: cells * cell.width,
    height: cells * cell.height,
  });

  function node(entry: LinkedGlyph, kind: LinkKind | null) {
    const reading = mainReading(entry);
    const meaning = firstMeaning(entry.meaning);
    const accent = kind && KIND_LOOKS[kind].accent;
    const name =
      joined(', ', printable(entry.glyph), write.word(reading, entry.glyph), meaning) || t('links.unnamedPart');
    return (
      <CaptionTile
        label={kind ? joined(', ', name, t(`links.map.kind.${kind}`)) : t('links.open', { name })}
        caption={meaning}
        learned={learnedIds.has(entry.subject)}
        onPress={() => (kind ? onRecentre : openCharacter)(entry.glyph)}
        style={[styles.tile, raised(palette.surface, palette[accent ?? 'text'], palette[accent ?? 'text'])]}
      >
        <PartGlyph entry={entry} size={GLYPH_SIZE[kind ? 'neighbour' : 'centre']} />
        <PinyinText
          pinyin={reading}
          of={entry.glyph}
          size={kind ? textSize.caption : textSize.body}
          numberOfLines={1}
        />
      </CaptionTile>
    );
  }

  const middle = [width / 2, height / 2];
  return (
    <View style={[styles.map, { width, height }]}>
      <Svg width={width} height={height}>
        {LINK_KINDS.filter((kind) => neighbours[kind].length > 0).map((kind) => (
          <Path
            key={kind}
            d={neighbours[kind].map((_, index) => `M ${middle} L ${pointOf(kind, index)}`).join(' ')}
            stroke={palette[KIND_LOOKS[kind].accent]}
            strokeWidth={relief.border}
            strokeDasharray={KIND_LOOKS[kind].dashes}
          />
        ))}
      </Svg>
      <View style={[styles.node, boxAt(middle, CENTRE_CELLS)]}>{node(centre, null)}</View>
      {LINK_KINDS.flatMap((kind) =>
        neighbours[kind].map((entry, index) => (
          <View key={entry.glyph} style={[styles.node, boxAt(pointOf(kind, index))]}>
            {node(entry, kind)}
          </View>
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { alignSelf: 'center' },
  node: { position: 'absolute', padding: space.xs / 2 },
  tile: { justifyContent: 'center', paddingVertical: 0 },
});
