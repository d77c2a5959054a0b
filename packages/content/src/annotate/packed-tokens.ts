import { entryId, type NameKind, type Token } from '../text';

// Tokens are stored as text: simplified, pinyin without its spaces, traditional, entry id and kind of name, with the
// fields that can be worked out left empty. That is about 10 bytes a character, and needs no dictionary to read.

const TOKEN_END = '\x1e';
const FIELD_END = '\x1f';
const EITHER_END = new RegExp(`[${TOKEN_END}${FIELD_END}]`, 'g');
const NO_ENTRY = '-';
const NAME_KINDS: readonly NameKind[] = ['person', 'surname', 'place', 'foreign'];

const ownEntryId = ({ simplified, traditional, pinyin }: Omit<Token, 'entryId'>) =>
  pinyin && entryId({ simplified, traditional, pinyin });

const storable = (text: string) => text.replace(EITHER_END, ' ');

function packToken(token: Token): string {
  const fields = [
    storable(token.simplified),
    token.pinyin?.replace(/(\d) /g, '$1') ?? '',
    token.traditional === token.simplified ? '' : storable(token.traditional),
    token.entryId === ownEntryId(token) ? '' : (token.entryId ?? NO_ENTRY),
    token.name?.slice(0, 2) ?? '',
  ];
  return fields.slice(0, fields.findLastIndex(Boolean) + 1).join(FIELD_END);
}

function unpackToken(packed: string): Token {
  const [simplified, syllables, traditional, entry, kind] = packed.split(FIELD_END);
  const token: Token = {
    simplified,
    traditional: traditional || simplified,
    pinyin: syllables ? syllables.replace(/\d(?!$)/g, '$& ') : null,
    entryId: null,
  };
  if (entry !== NO_ENTRY) token.entryId = entry || ownEntryId(token);
  const name = kind && NAME_KINDS.find((known) => known.startsWith(kind));
  return name ? { ...token, name } : token;
}

/** Annotated text as one compact string. The two control characters that part its fields are stored as spaces. */
export const packTokens = (tokens: readonly Token[]): string => tokens.map(packToken).join(TOKEN_END);

export const unpackTokens = (packed: string): Token[] => (packed ? packed.split(TOKEN_END).map(unpackToken) : []);
