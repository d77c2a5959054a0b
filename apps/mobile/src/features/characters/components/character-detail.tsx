import type { GlyphInfo } from '@mandarin/content/characters';
import { AfterFirstPaint } from '@/components/after-first-paint';
import { RaisedCard } from '@/components/raised-card';
import { VoiceRow } from '@/features/audio/components/voice-row';
import { CharacterNotes } from '@/features/notes/components/character-notes';
import { WordsWith } from '@/features/search/components/words-with';
import { CharacterSentences } from '@/features/sentences/components/character-sentences';
import { CharacterHero } from './character-hero';
import { Meanings } from './meanings';

export function CharacterDetail({ info }: { info: GlyphInfo }) {
  return (
    <>
      <CharacterHero info={info} />
      <Meanings info={info} />
      <AfterFirstPaint>
        <WordsWith text={info.glyph} />
        <CharacterNotes info={info} />
        <CharacterSentences info={info} />
        <RaisedCard>
          <VoiceRow />
        </RaisedCard>
      </AfterFirstPaint>
    </>
  );
}
