import { lookUpGlyph } from '@mandarin/content/characters';
import type { SpeechToken } from '@mandarin/content/speech';
import { useMemo } from 'react';
import { contentQuery, useContentPack } from '@/hooks/use-content';
import { useLocalReading } from '@/hooks/use-local-reading';
import { regionOfVoice } from '@/lib/audio/device-voice';
import { useRareQuery } from '@/hooks/use-rare-query';
import { useVoices } from './queries';
import { recordedSpeech, syntheticSpeech, type Speech } from './speech';

/** A synthetic voice gets only the characters, so it gives one that stands alone its main reading: 长 is never zhǎng. */
function useWouldMisread(tokens: readonly SpeechToken[], isSynthetic: boolean): boolean | undefined {
  const { simplified = '', pinyin } = tokens.at(0) ?? {};
  const isInDoubt = isSynthetic && tokens.length === 1 && [...simplified].length === 1;
  const pack = useContentPack();
  const query = useMemo(() => {
    const lookUp = async () => (await lookUpGlyph(pack, simplified))?.readings[0].pinyin ?? null;
    return isInDoubt ? contentQuery(pack, ['main-reading', simplified], lookUp) : null;
  }, [isInDoubt, pack, simplified]);
  const mainReading = useRareQuery(query);
  if (!mainReading) return false;
  return mainReading.isPending ? undefined : mainReading.data !== pinyin?.toLowerCase();
}

/** The text in the learner's voice and their region's readings. Undefined while that loads, and null when no voice can say it. */
export function useSpeech(tokens: readonly SpeechToken[]): Speech | null | undefined {
  const { recorded, synthetic } = useVoices();
  const wouldMisread = useWouldMisread(tokens, Boolean(synthetic));
  const localReading = useLocalReading();
  return useMemo(() => {
    if (synthetic === undefined || wouldMisread === undefined) return undefined;
    const local = tokens.map((token) => ({
      ...token,
      pinyin: token.pinyin && localReading(token.simplified, token.pinyin),
    }));
    // A mainland voice can't be made to say lèsè, so the recordings say such a word where there are any.
    const isTaiwanWord = tokens.length === 1 && local[0].pinyin !== tokens[0].pinyin;
    const yields = isTaiwanWord && recorded && synthetic && regionOfVoice(synthetic) !== 'taiwan';
    if (synthetic && !wouldMisread && !yields) return syntheticSpeech(tokens, synthetic);
    return recorded && recordedSpeech(local, recorded);
  }, [tokens, recorded, synthetic, wouldMisread, localReading]);
}
