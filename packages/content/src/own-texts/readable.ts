import { readText } from '../dictionary';
import type { ContentPack } from '../pack';
import {
  gradedWords,
  openWordList,
  tierOf,
  type ReadableText,
  type Section,
  type TokenSpan,
  type Tier,
} from '../passages';
import { fitMeanings, meaningsOf } from '../senses';
import type { Token } from '../text';
import { sectionsOf } from './sections';

/** A line's end, which the annotator leaves in a run of punctuation, becomes a token of its own. */
const withLineEnds = (token: Token): Token[] =>
  token.simplified.includes('\n')
    ? (token.simplified.match(/\n|[^\n]+/g) ?? []).map((text) => ({ ...token, simplified: text, traditional: text }))
    : [token];

function paragraphsOf(tokens: readonly Token[]): TokenSpan[] {
  const ends = [...tokens.flatMap(({ simplified }, at) => (simplified === '\n' ? at : [])), tokens.length];
  return ends
    .map((end, at) => ({ start: at === 0 ? 0 : ends[at - 1] + 1, end }))
    .filter(({ start, end }) => end > start);
}

async function readSection(pack: ContentPack, text: string): Promise<Section> {
  const plain = (await readText(pack, text)).flatMap(withLineEnds);
  const meanings = await meaningsOf(pack, plain);
  const tokens = fitMeanings(plain, meanings);
  return { titleTokens: [], englishTitle: null, tokens, paragraphs: paragraphsOf(tokens), translations: [], meanings };
}

interface KeptText {
  id: string;
  title: string;
  characterCount: number;
  /** As `prepareText` made it. */
  body: string;
}

/** Nothing is annotated until its section is asked for. */
export function readableOwnText(pack: ContentPack, { id, title, characterCount, body }: KeptText): ReadableText {
  const sections = sectionsOf(body);
  return {
    id,
    title: { simplified: title, traditional: title },
    characterCount,
    sectionLengths: sections.map(({ length }) => length),
    atHand: [],
    readSection: (index) => readSection(pack, sections[index] ?? ''),
  };
}

const SAMPLED_SECTIONS = 8;

/** The tier of a prepared text, by the passages' rule, from sections spread evenly through it. */
export async function estimateTier(pack: ContentPack, body: string): Promise<Tier> {
  const sections = sectionsOf(body);
  const stride = Math.ceil(sections.length / SAMPLED_SECTIONS);
  const sample = sections.filter((_, at) => at % stride === 0).join('\n');
  const [tokens, list] = await Promise.all([readText(pack, sample), openWordList(pack)]);
  return tierOf(gradedWords(tokens, [], list));
}
