import type { GlyphInfo } from '@mandarin/content/characters';
import { isInSystemFonts } from '@mandarin/content/links';
import { memo, useMemo, useState } from 'react';
import { AfterFirstPaint } from '@/components/after-first-paint';
import { RaisedCard } from '@/components/raised-card';
import { VoiceRow } from '@/features/audio/components/voice-row';
import { MadeOf } from '@/features/links/components/made-of';
import { Relatives } from '@/features/links/components/relatives';
import { colorsByPart } from '@/features/links/stroke-colors';
import { CharacterNotes } from '@/features/notes/components/character-notes';
import { WordsWith } from '@/features/search/components/words-with';
import { CharacterSentences } from '@/features/sentences/components/character-sentences';
import type { Character } from '../queries';
import { CharacterHero } from './character-hero';
import { Meanings } from './meanings';
import { PartHero } from './part-hero';

/** The sections that rest on the dictionary, which a mere part is not in. */
const InUse = memo(function InUse({ info }: { info: GlyphInfo }) {
  return (
    <>
      <WordsWith text={info.glyph} />
      <CharacterNotes info={info} />
      <CharacterSentences info={info} />
      <RaisedCard>
        <VoiceRow />
      </RaisedCard>
    </>
  );
});

export function CharacterDetail({ info, links }: Character) {
  const [lit, setLit] = useState<readonly number[]>();
  const colors = useMemo(() => colorsByPart(links?.parts ?? []), [links]);
  // Without strokes of its own, a glyph that fonts may lack is drawn from a character that has it.
  const isExcerpt = Boolean(links?.entry?.excerpt) && !isInSystemFonts(links?.glyph ?? '');
  return (
    <>
      {info && !isExcerpt ? (
        <CharacterHero info={info} colors={colors} lit={lit} />
      ) : (
        links?.entry && <PartHero entry={links.entry} colors={colors} lit={lit} />
      )}
      {links && <MadeOf links={links} lit={lit} onLight={setLit} />}
      <AfterFirstPaint>
        {info && <Meanings info={info} />}
        {links && <Relatives links={links} />}
        <AfterFirstPaint>{info && <InUse info={info} />}</AfterFirstPaint>
      </AfterFirstPaint>
    </>
  );
}
