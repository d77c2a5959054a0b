import {
  groupedBy,
  radicalForms,
  radicalMembers,
  type LinkCatalogue,
  type LinkedGlyph,
  type Radical,
} from '@mandarin/content/links';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoicePills } from '@/components/choice-pills';
import { RaisedCard } from '@/components/raised-card';
import { SaveAsPackButton } from '@/features/packs/components/save-as-pack-button';
import { useLearnedIds } from '@/features/study/queries';
import { useListScript } from '../queries';
import { glyphsToSave, joined, printable } from '../wording';
import { GridList } from './grid-list';
import { tileFor } from './linked-tile';
import { SubjectRow } from './subject-row';

const ORDERS = ['byLevel', 'byStrokes'] as const;
const UNTAUGHT = Number.MAX_SAFE_INTEGER;

interface RadicalViewProps {
  catalogue: LinkCatalogue;
  radical: Radical;
  /** The form whose characters to show at first. Where no character has it, all are shown. */
  firstForm: string;
}

function useSections(members: readonly LinkedGlyph[], order: (typeof ORDERS)[number]) {
  const { t } = useTranslation();
  return useMemo(() => {
    const levelTitle = (level: number) =>
      level === UNTAUGHT ? t('links.radical.untaught') : t('common.level', { level });
    const strokesTitle = (count: number) =>
      count ? t('links.radical.remaining', { count }) : t('links.radical.itself');
    const groups = groupedBy(members, (member) =>
      order === 'byLevel' ? (member.level ?? UNTAUGHT) : member.remainingStrokes,
    );
    return groups.map(({ value, items }) => ({
      key: `${order} ${value}`,
      title: (order === 'byLevel' ? levelTitle : strokesTitle)(value),
      items,
    }));
  }, [members, order, t]);
}

/** A radical and its characters, by level or by the strokes that remain. */
export function RadicalView({ catalogue, radical, firstForm }: RadicalViewProps) {
  const { t } = useTranslation();
  const script = useListScript();
  const tile = tileFor(useLearnedIds());
  const [formGlyph, setFormGlyph] = useState<string | undefined>(firstForm);
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('byLevel');
  const forms = useMemo(() => radicalForms(catalogue, radical, script), [catalogue, radical, script]);
  const chosen = forms.find(({ form }) => form.glyph === formGlyph);
  const members = useMemo(
    () => chosen?.members ?? radicalMembers(catalogue, radical.glyph, script),
    [chosen, catalogue, radical, script],
  );
  const sections = useSections(members, order);

  const shown = chosen?.form ?? catalogue.byGlyph.get(radical.glyph);
  const facts = [
    shown?.glyph !== radical.glyph && t('links.radical.fullForm', { glyph: radical.glyph }),
    shown && t('links.radical.strokes', { count: shown.strokeCount }),
  ];
  const formChoices = forms.map(({ form }) => ({
    value: form.glyph,
    label: printable(form.glyph) || t('links.radical.shortForm'),
  }));
  const header = (
    <>
      <RaisedCard>
        {shown && (
          <SubjectRow
            entry={shown}
            accent="meaning"
            title={radical.name}
            detail={joined('\n', joined(' · ', ...facts), t('characters.count', { count: members.length }))}
          />
        )}
        {forms.length > 1 && (
          <ChoicePills
            label={t('links.radical.form')}
            choices={[...formChoices, { value: undefined, label: t('links.radical.anyForm') }]}
            chosen={chosen?.form.glyph}
            onChoose={setFormGlyph}
          />
        )}
        {members.length > 0 && (
          <SaveAsPackButton
            name={t('links.radical.pack', { name: joined(' ', printable(shown?.glyph ?? null), radical.name) })}
            glyphs={glyphsToSave(members)}
          />
        )}
      </RaisedCard>
      <ChoicePills
        fills
        label={t('links.radical.order')}
        choices={ORDERS.map((value) => ({ value, label: t(`links.radical.${value}`) }))}
        chosen={order}
        onChoose={setOrder}
      />
    </>
  );
  return <GridList sections={sections} header={header} renderItem={tile} />;
}
