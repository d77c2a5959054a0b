import type { GlyphInfo } from '@mandarin/content/characters';
import { AfterFirstPaint } from '@/components/after-first-paint';
import { RaisedCard } from '@/components/raised-card';
import { VoiceRow } from '@/features/audio/components/voice-row';
import { WordsWith } from '@/features/search/components/words-with';
import { CharacterHero } from './character-hero';
import { Meanings } from './meanings';

export function CharacterDetail({ info }: { info: GlyphInfo }) {
  return (
    <>
      <CharacterHero info={info} />
      <Meanings info={info} />
      <AfterFirstPaint>
        <WordsWith text={info.glyph} />
        <RaisedCard>
          <VoiceRow />
        </RaisedCard>
      </AfterFirstPaint>
    </>
  );
}
