import { useMemo } from 'react';
import { GlyphTile } from '@/components/glyph-tile';
import { RaisedCard } from '@/components/raised-card';
import { GridList, openCharacter } from '@/features/links';
import { useLearnedIds } from '@/study/queries';
import { useScript } from '@/hooks/use-script';
import type { LevelList } from '../queries';
import { EstimateNote } from './estimate-note';
import { LevelProgress } from './level-progress';

const HEADER_HEIGHT = 76;

export function LevelGrid({ characters }: Pick<LevelList, 'characters'>) {
  const script = useScript();
  const learnedIds = useLearnedIds();
  const sections = useMemo(() => [{ items: characters }], [characters]);
  return (
    <GridList
      sections={sections}
      takenHeight={HEADER_HEIGHT}
      header={
        <RaisedCard>
          <LevelProgress characters={characters} />
          <EstimateNote />
        </RaisedCard>
      }
      renderItem={(character) => (
        <GlyphTile
          glyph={character[script]}
          pinyin={character.pinyin}
          learned={learnedIds.has(character.id)}
          marksUnlearned
          // Traditional 著 is taught twice, as zhe and as zhù.
          onPress={script === 'traditional' ? (glyph) => openCharacter(glyph, character.pinyin) : openCharacter}
        />
      )}
    />
  );
}
