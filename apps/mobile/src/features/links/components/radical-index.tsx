import { radicalIndex, type LinkCatalogue, type RadicalForm } from '@mandarin/content/links';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MainlandNote } from '@/features/strokes';
import { useRegion } from '@/hooks/use-region';
import { useScript } from '@/hooks/use-script';
import { space } from '@/theme';
import { openRadical } from '../navigation';
import { firstMeaning, joined, printable } from '../wording';
import { CaptionTile } from './caption-tile';
import { GridList } from './grid-list';
import { PartGlyph } from './part-glyph';

const CELL_WIDTH = 64;
/** The pills above, the tabs below and a section's title. */
const BARS_HEIGHT = 150;

export function RadicalIndex({ catalogue }: { catalogue: LinkCatalogue }) {
  const { t } = useTranslation();
  const script = useScript();
  // An empty header would still take its padding.
  const header = useRegion() === 'taiwan' ? <MainlandNote about="counts" /> : undefined;
  const sections = useMemo(
    () =>
      radicalIndex(catalogue, script).map(({ value: count, items }) => ({
        title: t('links.radical.strokes', { count }),
        items,
      })),
    [catalogue, script, t],
  );
  const tile = ({ radical, form }: RadicalForm) => (
    <CaptionTile
      label={joined(', ', printable(form.glyph), radical.name)}
      caption={firstMeaning(radical.name)}
      onPress={() => openRadical(radical.glyph, form.glyph, script)}
    >
      <PartGlyph entry={form} size={space.section + space.xs} />
    </CaptionTile>
  );
  return (
    <GridList sections={sections} header={header} renderItem={tile} cellWidth={CELL_WIDTH} takenHeight={BARS_HEIGHT} />
  );
}
