import type { ComponentProps } from 'react';
import { Icon } from './icon';
import { LinkRow } from './link-row';

type RadioRowProps = Omit<ComponentProps<typeof LinkRow>, 'leading'> & { isChosen: boolean };

/** One option in a list, inside a view with the radiogroup role. */
export function RadioRow({ isChosen, trailing = false, ...row }: RadioRowProps) {
  return (
    <LinkRow
      {...row}
      role="radio"
      aria-checked={isChosen}
      leading={
        <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} color={isChosen ? 'primary' : 'softText'} />
      }
      trailing={trailing}
    />
  );
}
