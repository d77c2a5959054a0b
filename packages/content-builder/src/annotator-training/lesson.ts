import { classNamed, mainClassOf, type Span, type Word } from '@mandarin/content/annotate';

/** In UTF-16 offsets of a lesson's text. */
export interface Range {
  from: number;
  to: number;
}

/** What is known of one character's entry. */
export interface Label {
  at: number;
  /** `place` is the character's index in the word. */
  fits(word: Word, place: number): boolean;
}

/** A text with whatever is known of it. No source knows everything, and what one leaves open may be anything. */
export interface Lesson {
  text: string;
  /** Whether a token may lie there. Without this, the lesson teaches no cuts. */
  allows?(range: Range, span: Span): boolean;
  labels?: readonly Label[];
  /** It is everyday text without unmarked names, where the commonest cut and reading are mostly right. */
  isPlain?: boolean;
  /** It has been read through, so its commonest cut holds even where words overlap. */
  isChecked?: boolean;
  /** Of its pull on the weights; 1 if not given. */
  weight?: number;
}

export const overlaps = (a: Range, b: Range): boolean => a.from < b.to && b.from < a.to;
export const holds = (outer: Range, inner: Range): boolean => outer.from <= inner.from && inner.to <= outer.to;
export const isSame = (a: Range, b: Range): boolean => a.from === b.from && a.to === b.to;

/** A name may be found by its shape or in the dictionary. */
export const isName = (span: Span): boolean => mainClassOf(span.facts) === classNamed('N');
