import type { ElementType } from 'react';
import type { Css } from './css.web';

type Attributes = Record<string, unknown>;

const SAME_NAME = ['children', 'ref', 'role', 'lang', 'tabIndex'];
const ARIA = ['busy', 'checked', 'expanded', 'label', 'level', 'live', 'selected', 'valuemax', 'valuemin', 'valuenow'];
const ATTRIBUTES = new Map([
  ...[...SAME_NAME, ...ARIA.map((name) => `aria-${name}`)].map((name) => [name, name] as const),
  ['testID', 'data-testid'],
]);

/** These mean nothing to a browser, or the caller sees to them. */
const SKIPPED = new Set([
  'accessibilityHint',
  'accessibilityLanguage',
  'accessible',
  'allowFontScaling',
  'collapsable',
  'ellipsizeMode',
  'maxFontSizeMultiplier',
  'suppressHighlighting',
  'disabled',
  'numberOfLines',
  'onPress',
  'selectable',
  'sinks',
  'style',
]);

const TAGS = new Map<unknown, ElementType>([
  ['button', 'button'],
  ['list', 'ul'],
  ['listitem', 'li'],
  ['main', 'main'],
  ['navigation', 'nav'],
]);
const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'] as const;

interface PlainElement {
  Tag: ElementType;
  attributes: Attributes;
  /** False if a prop was left out that needs more than an attribute, as `onLayout` does. */
  isWhole: boolean;
}

/** The element that react-native-web would make of a view's or a text's props. */
export function plainElement(props: object, { className, style }: Css, tag: ElementType = 'div'): PlainElement {
  const attributes: Attributes = { className, style };
  let isWhole = true;
  for (const name in props) {
    const value: unknown = Reflect.get(props, name);
    const attribute = ATTRIBUTES.get(name);
    if (attribute) attributes[attribute] = value;
    else if (name === 'aria-hidden') attributes[name] = value || undefined;
    else if (!SKIPPED.has(name)) isWhole = false;
  }
  const { role } = attributes;
  const Tag = role === 'heading' ? HEADINGS[Number(attributes['aria-level'] ?? 1) - 1] : TAGS.get(role);
  if (Tag === 'button') attributes.type = 'button';
  return { Tag: Tag ?? tag, attributes, isWhole };
}
