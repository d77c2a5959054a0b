import { inScript, lookUpGlyph, type GlyphInfo } from '../characters';
import type { ContentPack } from '../pack';
import type { Script } from '../text';
import type { FlashcardRequest } from './types';

interface StudiedForm {
  /** What the learner sees. */
  glyph: string;
  /** The form whose readings and meanings are studied, and its script: 麵 for a 面 that was saved as noodles. */
  source: string;
  sourceScript: Script;
  /** Null for a character that this content pack lacks. */
  info: GlyphInfo | null;
}

/** A saved character as the learner studies it in `script`. */
export async function studiedForm(
  pack: ContentPack,
  { characterId, form }: Pick<FlashcardRequest, 'characterId' | 'form'>,
  script: Script,
): Promise<StudiedForm> {
  const character = await lookUpGlyph(pack, characterId);
  const source = form ?? (script === 'traditional' ? character?.traditional : null) ?? characterId;
  const sourceScript = form === null ? script : 'traditional';
  const info = (source === characterId ? null : await lookUpGlyph(pack, source)) ?? character;
  const glyph = script === 'traditional' ? source : characterId;
  return { glyph, source, sourceScript, info: info && inScript(info, sourceScript) };
}
