import { hasNotes, scriptOfWords, type Character } from '@mandarin/content/character-page';
import type { GlyphInfo } from '@mandarin/content/characters';
import { isInSystemFonts } from '@mandarin/content/links';
import { memo, useMemo } from 'react';
import { AfterFirstPaint } from '@/components/after-first-paint';
import { RaisedCard } from '@/components/raised-card';
import { VoiceRow } from '@/features/audio';
import { colorsByPart, MadeOf, OriginCard, Relatives } from '@/features/links';
import { CharacterNotes } from '@/features/notes';
import { WordsWith } from '@/features/search';
import { CharacterSentences } from '@/features/sentences';
import { CharacterUsage } from '@/features/word';
import { useKeptState } from '@/hooks/use-kept-state';
import { ScriptContext, useScript } from '@/hooks/use-script';
import { CharacterHero } from './character-hero';
import { Meanings } from './meanings';
import { PartHero } from './part-hero';
import { Section, type Sections } from './sections';

type CharacterDetailProps = Character & Pick<Sections, 'onHeight'>;

/** The glyph and its parts, which light its strokes. */
function Anatomy(character: Character) {
  const { info, links } = character;
  const [lit, setLit] = useKeptState<readonly number[] | undefined>('lit-strokes', undefined);
  const colors = useMemo(() => colorsByPart(links?.parts ?? []), [links]);
  // Without strokes of its own, a glyph that fonts may lack is drawn from a character that has it.
  const isExcerpt = Boolean(links?.entry?.excerpt) && !isInSystemFonts(links?.glyph ?? '');
  return (
    <>
      {info && !isExcerpt ? (
        <CharacterHero {...character} info={info} colors={colors} lit={lit} />
      ) : (
        links?.entry && <PartHero entry={links.entry} colors={colors} lit={lit} />
      )}
      {links && <MadeOf links={links} lit={lit} onLight={setLit} />}
      {links && <OriginCard links={links} />}
    </>
  );
}

/** The sections that rest on the dictionary, which a mere part is not in. */
function InUse(character: CharacterDetailProps & { info: GlyphInfo }) {
  const { info, isUnderReading, onHeight } = character;
  const { pinyin } = info.readings[0];
  const script = scriptOfWords(info, useScript());
  return (
    <ScriptContext value={script}>
      <Section name="words" onHeight={onHeight}>
        <CharacterUsage glyph={info.glyph} pinyin={pinyin} />
        <WordsWith text={info.glyph} pinyin={isUnderReading ? pinyin : undefined} />
        {hasNotes(character) && <CharacterNotes info={info} />}
      </Section>
      <Section name="examples" onHeight={onHeight}>
        <CharacterSentences info={info} />
      </Section>
      <RaisedCard>
        <VoiceRow />
      </RaisedCard>
    </ScriptContext>
  );
}

export const CharacterDetail = memo(function CharacterDetail(props: CharacterDetailProps) {
  const { info, links, onHeight } = props;
  return (
    <>
      <Section name="parts" onHeight={onHeight}>
        <Anatomy {...props} />
      </Section>
      <AfterFirstPaint>
        <Section name="meanings" onHeight={onHeight}>
          {info && (
            <Meanings info={info} everydayReadings={links?.entry?.readings} straySenses={links?.senseNotes.stray} />
          )}
        </Section>
        <Section name="related" onHeight={onHeight}>
          {links && <Relatives links={links} />}
        </Section>
        <AfterFirstPaint>{info && <InUse {...props} info={info} />}</AfterFirstPaint>
      </AfterFirstPaint>
    </>
  );
});
