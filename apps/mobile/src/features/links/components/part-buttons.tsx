import { partMeaning, type LinkCatalogue, type LinkedGlyph } from '@mandarin/content/links';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { corner, layout, raisedTint, space, themedStyles } from '@/theme';
import { t } from '@/common/i18n';
import { firstMeaning, joined, printable } from '../wording';
import { CaptionTile } from './caption-tile';
import { PartGlyph } from './part-glyph';

const GLYPH_SIZE = 36;

interface PartProps {
  catalogue: LinkCatalogue;
  part: LinkedGlyph;
  onPress: () => void;
}

const meaningOf = ({ catalogue, part }: PartProps) =>
  firstMeaning(partMeaning(catalogue, { glyph: part.glyph, standsFor: null }));

function useName(props: PartProps): string {
  return joined(' ', printable(props.part.glyph), meaningOf(props)) || t('links.unnamedPart');
}

/** A part that can be added to the search. */
export function OfferedPart(props: PartProps) {
  return (
    <CaptionTile
      label={t('links.parts.add', { name: useName(props) })}
      caption={meaningOf(props)}
      onPress={props.onPress}
    >
      <PartGlyph entry={props.part} size={GLYPH_SIZE} color="meaning" />
    </CaptionTile>
  );
}

export function PickedPart(props: PartProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={t('links.parts.remove', { name: useName(props) })}
      onPress={props.onPress}
      style={styles.picked}
      sinks
    >
      <PartGlyph entry={props.part} size={GLYPH_SIZE} color="primaryInk" />
      <Icon name="close" color="primaryInk" size={space.lg} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  picked: {
    ...raisedTint(palette),
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: corner.tile,
  },
}));
