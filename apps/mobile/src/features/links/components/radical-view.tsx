import {
  groupedBy,
  radicalForms,
  radicalMembers,
  strokeCountsOf,
  type BareGlyph,
  type LinkCatalogue,
  type LinkedGlyph,
  type Radical,
} from '@mandarin/content/links';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoicePills } from '@/components/choice-pills';
import { RaisedCard } from '@/components/raised-card';
import { SaveAsPackButton } from '@/features/packs';
import { MainlandNote } from '@/features/strokes';
import { useLearnedIds } from '@/study/queries';
import { useKeptState } from '@/hooks/use-kept-state';
import { useBareRadicalMembers, useListScript } from '../queries';
import { glyphsToSave, joined, printable } from '../wording';
import { GridList } from './grid-list';
import { tileFor } from './linked-tile';
import { SubjectRow } from './subject-row';

const ORDERS = ['byLevel', 'byStrokes'] as const;
/** The sections after the nine levels. */
const [UNTAUGHT, UNDRAWN] = [10, 11];
const HEADER_HEIGHT = 260;

interface RadicalViewProps {
  catalogue: LinkCatalogue;
  radical: Radical;
  /** The form whose characters to show at first. Where no character has it, all are shown. */
  firstForm: string;
}

type Member = LinkedGlyph | BareGlyph;

function useSections(members: readonly Member[], order: (typeof ORDERS)[number]) {
  const { t } = useTranslation();
  return useMemo(() => {
    const levelOf = (member: Member) => ('level' in member ? (member.level ?? UNTAUGHT) : UNDRAWN);
    const levelTitle = (level: number) =>
      level < UNTAUGHT
        ? t('common.level', { level })
        : t(level === UNTAUGHT ? 'links.radical.untaught' : 'links.radical.undrawn');
    const strokesTitle = (count: number) => t('links.radical.remaining', { count });
    const groups = groupedBy(members, (member) => (order === 'byLevel' ? levelOf(member) : member.remainingStrokes));
    return groups.map(({ value, items }) => ({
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
  const [formGlyph, setFormGlyph] = useKeptState<string | undefined>('radical-form', firstForm);
  const [order, setOrder] = useKeptState<(typeof ORDERS)[number]>('radical-order', 'byLevel');
  const forms = useMemo(() => radicalForms(catalogue, radical, script), [catalogue, radical, script]);
  const chosen = forms.find(({ form }) => form.glyph === formGlyph);
  const members = useMemo(
    () => chosen?.members ?? radicalMembers(catalogue, radical.glyph, script),
    [chosen, catalogue, radical, script],
  );
  const bare = useBareRadicalMembers(radical.glyph, script).data;
  const all = useMemo(
    // Where no listed character has a form, its rare ones are reached under the commonest.
    () => [
      ...members,
      ...(bare ?? []).filter(
        ({ radicalForm }) => !chosen || (forms.find(({ form }) => form.glyph === radicalForm) ?? forms[0]) === chosen,
      ),
    ],
    [members, bare, chosen, forms],
  );
  const sections = useSections(all, order);

  const shown = chosen?.form ?? catalogue.byGlyph.get(radical.glyph);
  const counts = chosen ? strokeCountsOf(chosen) : [shown?.strokeCount ?? 0];
  const facts = [
    counts.length > 1
      ? t('links.radical.strokesEither', { counts: counts.join(t('links.family.or')) })
      : t('links.radical.strokes', { count: counts[0] }),
    shown?.glyph !== radical.glyph && t('links.formOf', { glyph: radical.glyph }),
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
            detail={joined('\n', joined(' · ', ...facts), t('characters.count', { count: all.length }))}
          />
        )}
        <MainlandNote about="counts" />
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
  return <GridList sections={sections} header={header} takenHeight={HEADER_HEIGHT} renderItem={tile} />;
}
