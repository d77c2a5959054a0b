import type { ReadableText } from '@mandarin/content/passages';
import { useCallback, useMemo, useState } from 'react';
import type { ViewToken } from 'react-native';
import { moveBookmark } from './bookmark';

const VIEWABILITY = { viewAreaCoveragePercentThreshold: 10 };

/**
 * The sections that the Reader lists, and which of them are in view. The list starts at the learner's place, since the
 * height of what lies before it is known only by drawing it all.
 */
export function useSections({ id, sectionLengths: { length } }: ReadableText, place: number) {
  const [first, setFirst] = useState(Math.min(place, length - 1));
  const [inView, setInView] = useState({ top: first, bottom: first });
  const data = useMemo(() => Array.from({ length: length - first }, (_, at) => first + at), [length, first]);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<number>[] }) => {
      if (length === 1 || viewableItems.length === 0) return;
      const indexes = viewableItems.map(({ item }) => item);
      const top = Math.min(...indexes);
      setInView({ top, bottom: Math.max(...indexes) });
      void moveBookmark(id, () => ({ section: top }));
    },
    [id, length],
  );
  const listProps = { data, keyExtractor: String, viewabilityConfig: VIEWABILITY, onViewableItemsChanged };
  return { first, startAt: setFirst, top: inView.top, percentSeen: (100 * (inView.bottom + 1)) / length, listProps };
}
