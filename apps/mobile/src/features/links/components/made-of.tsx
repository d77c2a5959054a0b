import type { CharacterLinks } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/app-text';
import { RaisedCard } from '@/components/raised-card';
import { partColors } from '../stroke-colors';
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
      isLit={lit === strokes}
      onPress={() => onLight(lit === strokes ? undefined : strokes)}
      link={radicalLink(t, links)}
    />
  );
}

/** A glyph's layout, its parts with their roles, its radical and its origin. */
export function MadeOf(props: MadeOfProps) {
  const { t } = useTranslation();
  const { links } = props;
  const { entry, parts, origin } = links;
  const colors = partColors(parts);
  const layout = entry && t(`links.layout.${entry.layout}`);
  if (!parts.length && !links.radical && !origin) return null;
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
      <OtherScriptRow links={links} />
      {origin && (
        <>
          <Divider />
          <AppText variant="small">
            <AppText variant="smallStrong">{t(`links.origin.${origin.kind}`)}</AppText> · {origin.text}
          </AppText>
        </>
      )}
    </RaisedCard>
  );
}
