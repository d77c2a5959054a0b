import {
  areFormsOfOne,
  findByParts,
  groupedBy,
  partsNamed,
  type Layout,
  type LinkCatalogue,
  type LinkedGlyph,
} from '@mandarin/content/links';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ChoicePills } from '@/components/choice-pills';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { StatePanel } from '@/components/state-panel';
import { TextField } from '@/components/text-field';
import { HandwritingPad } from '@/features/handwriting';
import { useNotationName } from '@/hooks/use-notation';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { MainlandNote } from '@/features/strokes';
import { useLearnedIds } from '@/study/queries';
import { useScript } from '@/hooks/use-script';
import { space } from '@/theme';
import { TileRows } from './tile-rows';
import { GridList } from './grid-list';
import { tileFor } from './linked-tile';
import { MoreButton } from './more-button';
import { OfferedPart, PickedPart } from './part-buttons';

/** This many of the most used parts come before the full list. */
const MOST_USED = 15;
const PREVIEW = { rows: 2, surelyShown: 8 };
const LONGEST_FILTER = 30;
const HEADER_HEIGHT = 240;

function usePartSections(catalogue: LinkCatalogue, parts: readonly LinkedGlyph[], filter: string) {
  const { t } = useTranslation();
  return useMemo(() => {
    const offered = partsNamed(catalogue, parts, filter);
    const mostUsed = { title: t('links.parts.showParts'), items: offered.slice(0, MOST_USED) };
    if (offered.length <= MOST_USED) return [mostUsed];
    const byStrokes = groupedBy(offered, ({ strokeCount }) => strokeCount);
    return [
      mostUsed,
      ...byStrokes.map(({ value: count, items }) => ({
        title: t('links.parts.section', { count }),
        items,
      })),
    ];
  }, [catalogue, parts, filter, t]);
}

/** Narrows the characters down part by part. Only parts and layouts that still leave a match are offered. */
export function PartsFinder({ catalogue }: { catalogue: LinkCatalogue }) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const notationName = useNotationName();
  const script = useScript();
  const tile = tileFor(useLearnedIds());
  const [picked, setPicked] = useState<LinkedGlyph[]>([]);
  const [layout, setLayout] = useState<Layout | null>(null);
  const [filter, setFilter] = useState('');
  const [listsMatches, setListsMatches] = useState(false);
  const [isDrawing, setIsDrawing] = useState(false);
  const { matches, furtherParts, layouts } = useMemo(
    () => findByParts(catalogue, script, { parts: picked.map(({ glyph }) => glyph), layout }),
    [catalogue, script, picked, layout],
  );
  const sections = usePartSections(catalogue, furtherParts, useDeferredValue(filter));

  function pick(parts: LinkedGlyph[]) {
    setPicked(parts);
    setFilter('');
    setListsMatches(false);
  }

  const previewDrawn = useCallback((glyph: string | null) => setFilter(glyph ?? ''), []);

  /** A drawn glyph that is no part here is looked into, as a typed one is. */
  function takeDrawn(glyph: string) {
    const part =
      furtherParts.find((one) => one.glyph === glyph) ??
      furtherParts.find((one) => areFormsOfOne(catalogue, one.glyph, glyph));
    if (part) pick([...picked, part]);
    else setFilter(glyph);
    setIsDrawing(false);
  }

  const toggleLabel = t(listsMatches ? 'links.parts.showParts' : 'links.parts.showAll');
  const toggle = (
    <MoreButton label={toggleLabel} spokenLabel={toggleLabel} onPress={() => setListsMatches(!listsMatches)} />
  );
  const layoutChoices = [
    { value: null, label: t('links.parts.anyLayout') },
    ...layouts.map((value) => ({ value, label: t(`links.layout.${value}`) })),
  ];
  const header = (
    <>
      {picked.length > 0 && (
        <RaisedCard
          title={t('characters.count', { count: matches.length })}
          aside={matches.length > PREVIEW.surelyShown && toggle}
          aria-live="polite"
        >
          <View style={styles.picked}>
            {picked.map((part, index) => (
              <PickedPart
                key={index}
                catalogue={catalogue}
                part={part}
                onPress={() => pick(picked.filter((_part, at) => at !== index))}
              />
            ))}
          </View>
          {!listsMatches && (
            <TileRows
              items={matches}
              renderItem={tile}
              mostRows={matches.length > PREVIEW.surelyShown ? PREVIEW.rows : undefined}
            />
          )}
        </RaisedCard>
      )}
      <ChoicePills
        scrolls
        label={t('links.parts.layout')}
        choices={layoutChoices}
        chosen={layout}
        onChoose={setLayout}
      />
      {!listsMatches && furtherParts.length > 0 && (
        <>
          <TextField
            label={t('links.parts.filter', notationName)}
            placeholder={t(`links.parts.filterExample.${script}`, { syllable: write.toneless('qing3') })}
            value={filter}
            onChangeText={setFilter}
            onFocus={() => setIsDrawing(false)}
            maxLength={LONGEST_FILTER}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <RaisedButton
            kind="plain"
            icon="draw"
            label={t(isDrawing ? 'links.parts.closePad' : 'links.parts.draw')}
            onPress={() => {
              Keyboard.dismiss();
              setIsDrawing(!isDrawing);
            }}
          />
          {sections.length > 1 && <MainlandNote about="counts" />}
        </>
      )}
    </>
  );
  if (listsMatches) return <GridList key="matches" header={header} sections={[{ items: matches }]} renderItem={tile} />;
  return (
    <>
      <GridList
        // A new pick starts the list from the top, where its matches are.
        key={picked.length}
        header={header}
        takenHeight={HEADER_HEIGHT}
        sections={sections}
        empty={filter ? <StatePanel glyph="空" accent="meaning" message={t('links.parts.noPart')} /> : undefined}
        renderItem={(part) => <OfferedPart catalogue={catalogue} part={part} onPress={() => pick([...picked, part])} />}
      />
      {isDrawing && <HandwritingPad onPreview={previewDrawn} onChoose={takeDrawn} />}
    </>
  );
}

const styles = StyleSheet.create({ picked: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
