import { useMemo, useState } from 'react';

export interface SearchText {
  typed: string;
  /** The handwriting pad's best guess, which is searched for but not yet part of the text. */
  previewed: string;
  replace(text: string): void;
  preview(glyph: string | null): void;
  /** Adds a chosen character in place of the previewed one. */
  append(glyph: string): void;
}

/** What the search field holds. Its functions never change. */
export function useSearchText(): SearchText {
  const [state, setState] = useState({ typed: '', previewed: '' });
  const actions = useMemo(
    () => ({
      replace: (typed: string) => setState({ typed, previewed: '' }),
      preview: (glyph: string | null) => setState(({ typed }) => ({ typed, previewed: glyph ?? '' })),
      append: (glyph: string) => setState(({ typed }) => ({ typed: typed + glyph, previewed: '' })),
    }),
    [],
  );
  return { ...state, ...actions };
}
