import type { CharacterLinks } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { RaisedCard } from '@/components/raised-card';
import { MainlandNote, useGlyphStrokes } from '@/features/strokes';
import { areLit, partColors } from '../stroke-colors';
import { joined, printable } from '../wording';
import { OtherScriptRow } from './other-script-row';
import { isRadicalPart, PART_SIZE, PartBranch, radicalLink, type Lighting } from './part-branch';
import { PartGlyph } from './part-glyph';
import { PartRow } from './part-row';

interface MadeOfProps extends Lighting {
  links: CharacterLinks;
}

/** For a radical that is not one of the glyph's main parts. */
function RadicalRow({ links, lit, onLight }: MadeOfProps) {
  const { t } = useTranslation();
  if (!links.radical) return null;
  const { radical, form, strokes } = links.radical;
  return (
    <PartRow
      drawing={<PartGlyph entry={form} size={PART_SIZE} />}
      title={t('links.radical.title')}
      detail={joined(
        ' · ',
        radical.name,
        form.glyph !== radical.glyph && t('links.formOf', { glyph: printable(radical.glyph) }),
      )}
      color="text"
      isLit={areLit(strokes, lit)}
      onPress={() => onLight(areLit(strokes, lit) ? undefined : strokes)}
      link={radicalLink(t, links)}
    />
  );
}

/** A glyph's layout, its parts with their roles, and its radical. */
export function MadeOf(props: MadeOfProps) {
  const { t } = useTranslation();
  const { links } = props;
  const { entry, parts } = links;
  const colors = partColors(parts);
  const layout = entry && t(`links.layout.${entry.layout}`);
  const isTaiwanForm = useGlyphStrokes(links.glyph).data?.standard === 'taiwan';
  if (!parts.length && !links.radical) return null;
  return (
    <RaisedCard title={t('links.madeOf')}>
      {layout && !entry.excerpt && (
        <AppText variant="small" color="softText">
          {parts.length ? t('links.layoutHint', { layout }) : layout}
        </AppText>
      )}
      {parts.map((part, index) => (
        <PartBranch key={index} {...props} part={part} color={colors[index]} />
      ))}
      {!parts.some((part) => isRadicalPart(links, part)) && <RadicalRow {...props} />}
      {isTaiwanForm && parts.length > 0 && <MainlandNote about="parts" />}
      <OtherScriptRow links={links} />
    </RaisedCard>
  );
}
