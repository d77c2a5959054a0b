import { LINK_KINDS, neighboursOf, type CharacterLinks, type LinkKind } from '@mandarin/content/links';
import type { ReadingWriter } from '@mandarin/content/notation';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { LinkRow } from '@/components/link-row';
import { NotFound } from '@/components/query-view';
import { RaisedCard } from '@/components/raised-card';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { relief, space, usePalette } from '@/theme';
import { NEIGHBOURS_PER_KIND } from '../map-layout';
import { openComparison, openFamily, openMap, openRadical } from '../navigation';
import { headName, joined, printable } from '../wording';
import { MapTrail } from './map-trail';
import { KIND_LOOKS, NeighbourMap } from './neighbour-map';

/** What links the centre to its neighbours of each kind, and the page that lists them all. */
function legendOf(
  t: TFunction,
  write: ReadingWriter,
  { glyph, script, radical, families: [family], lookAlikes }: CharacterLinks,
) {
  return {
    radical: radical && {
      detail: joined(' ', printable(radical.form.glyph), radical.radical.name),
      onPress: () => openRadical(radical.radical.glyph, radical.form.glyph, script),
    },
    sound: family && { detail: headName(t, write, family.head), onPress: () => openFamily(family.head.glyph, script) },
    shape: lookAlikes.length > 0 && {
      detail: lookAlikes.map(({ entry }) => entry.glyph).join(' '),
      onPress: () => openComparison(glyph, script),
    },
  };
}

function LineSample({ kind }: { kind: LinkKind }) {
  const palette = usePalette();
  const { accent, dashes } = KIND_LOOKS[kind];
  return (
    <View aria-hidden>
      <Svg width={space.section} height={space.sm}>
        <Line
          x1={0}
          y1={space.xs}
          x2={space.section}
          y2={space.xs}
          stroke={palette[accent]}
          strokeWidth={relief.edge}
          strokeDasharray={dashes}
        />
      </Svg>
    </View>
  );
}

export function MapView({ links }: { links: CharacterLinks }) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const { entry } = links;
  if (!entry) return <NotFound message={t('links.map.notFound')} />;
  const legend = legendOf(t, write, links);
  return (
    <>
      <MapTrail catalogue={links.catalogue} />
      <NeighbourMap
        centre={entry}
        neighbours={neighboursOf(links, NEIGHBOURS_PER_KIND)}
        onRecentre={(glyph) => openMap(glyph, links.script)}
      />
      <RaisedCard>
        {LINK_KINDS.map(
          (kind) =>
            legend[kind] && (
              <LinkRow
                key={kind}
                leading={<LineSample kind={kind} />}
                title={t(`links.map.kind.${kind}`)}
                {...legend[kind]}
              />
            ),
        )}
      </RaisedCard>
    </>
  );
}
