import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import resolveStyles from 'react-native-web/dist/exports/StyleSheet';

export interface Css {
  className: string;
  style?: CSSProperties;
}

/** Styles that only a browser knows. One named `…$raw` is a single class, which every other style overrides. */
export const browserStyles = <Name extends string>(styles: Record<Name, object>) => StyleSheet.create(styles);

/** A tree with a path for each list of styles that has been met. */
interface Known {
  css?: Css;
  longer?: WeakMap<object, Known>;
}

const noStyles: Known = {};

function follow(from: Known, style: unknown): Known {
  if (!style || typeof style !== 'object') return from;
  if (Array.isArray(style)) return style.reduce(follow, from);
  let known = from.longer?.get(style);
  if (!known) (from.longer ??= new WeakMap()).set(style, (known = {}));
  return known;
}

/** What react-native-web makes of a list of styles, worked out once for the same objects in the same order. */
export function cssOf(styles: readonly unknown[]): Css {
  const known = follow(noStyles, styles);
  if (!known.css) {
    const [className, inline] = resolveStyles(styles);
    known.css = { className, style: inline ?? undefined };
  }
  return known.css;
}
