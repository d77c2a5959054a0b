import type { KeyboardEvent, MouseEvent } from 'react';
import { cssOf } from '@/lib/dom/css.web';
import { plainElement } from '@/lib/dom/element.web';
import { VIEW_STYLE } from '@/lib/dom/view.web';
import { relief } from '@/theme';
import type { TappableProps } from './tappable-props';

// The browser shows the press, so a button holds no state and is not drawn again when it is hovered or pressed.
document.head.appendChild(document.createElement('style')).textContent = `
  [data-press] { cursor: pointer; touch-action: manipulation; -webkit-user-select: none; user-select: none }
  [data-press=dims]:active { opacity: 0.6 }
  [data-press=sinks]:active { translate: 0 ${relief.sink}px }
  @media (prefers-reduced-motion: no-preference) {
    [data-press=sinks] { transition: translate ${relief.sinkMs}ms }
  }`;

/** Only a real button gets this from the browser. */
function clickOnKey(event: KeyboardEvent<HTMLElement>) {
  const { key, repeat, target, currentTarget } = event;
  if (target !== currentTarget || (key !== 'Enter' && (key !== ' ' || currentTarget.role === 'link'))) return;
  event.stopPropagation();
  if (currentTarget instanceof HTMLButtonElement) return;
  event.preventDefault();
  if (!repeat) currentTarget.click();
}

export function Tappable(props: TappableProps) {
  const { role = 'button', disabled, onPress } = props;
  const { Tag, attributes } = plainElement({ ...props, role }, cssOf([VIEW_STYLE, props.style]));
  attributes.tabIndex = disabled ? -1 : 0;
  if (disabled) return <Tag {...attributes} aria-disabled disabled={Tag === 'button'} />;

  attributes['data-press'] = props.sinks ? 'sinks' : 'dims';
  attributes.onKeyDown = clickOnKey;
  attributes.onClick = (event: MouseEvent) => {
    event.stopPropagation();
    onPress?.();
  };
  return <Tag {...attributes} />;
}
