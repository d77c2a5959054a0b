import { useMemo, useState } from 'react';

export interface SearchText {
  typed: string;
  /** The handwriting pad's best guess, which is searched for but not yet part of the text. */
  previewed: string;
  /** Counts the times that the whole text was replaced, which also wipes the pad. */
  replacements: number;
  replace(text: string): void;
  preview(glyph: string | null): void;
  /** Adds a chosen character in place of the previewed one. */
  append(glyph: string): void;
  deleteLast(): void;
}

/** What the search field holds. Its functions never change. */
export function useSearchText(): SearchText {
  const [state, setState] = useState({ typed: '', previewed: '', replacements: 0 });
  const actions = useMemo(
    () => ({
      replace: (typed: string) => setState((text) => ({ typed, previewed: '', replacements: text.replacements + 1 })),
      preview: (glyph: string | null) => setState((text) => ({ ...text, previewed: glyph ?? '' })),
      append: (glyph: string) => setState((text) => ({ ...text, typed: text.typed + glyph, previewed: '' })),
      deleteLast: () => setState((text) => ({ ...text, typed: [...text.typed].slice(0, -1).join('') })),
    }),
    [],
  );
  return { ...state, ...actions };
}
