import type { LinkedGlyph } from '@mandarin/content/links';
import { GlyphTile } from '@/components/glyph-tile';
import { openCharacter } from '../navigation';

/** Draws the cells of a grid of characters, each of which opens its own detail. */
export const tileFor = (learnedIds: ReadonlySet<string>) =>
  function linkedTile({ glyph, readings, subject }: Pick<LinkedGlyph, 'glyph' | 'readings'> & { subject?: string }) {
    return (
      <GlyphTile
        glyph={glyph}
        pinyin={readings[0]}
        learned={learnedIds.has(subject ?? glyph)}
        onPress={openCharacter}
      />
    );
  };
