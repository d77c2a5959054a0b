import type { ListWord, WordList } from '@mandarin/content/word-lists';
import { asPackName } from '@mandarin/study/list-import';
import { savedMemberships } from '@mandarin/study/packs';
import type { Snapshot } from '@mandarin/study/records';

export interface Preview extends WordList {
  /** The first row of each subject. */
  distinct: ListWord[];
  savedIds: ReadonlySet<string>;
  groupCount: number;
  hasUngrouped: boolean;
  /** How many subjects come with progress. */
  progressCount: number;
  /** To offer for its pack. */
  name: string;
}

export function previewOf(list: WordList, snapshot: Snapshot, sourceName: string): Preview {
  const { words } = list;
  const firstRows = new Map<string, ListWord>();
  for (const word of words) if (!firstRows.has(word.subjectId)) firstRows.set(word.subjectId, word);
  const groups = new Set(words.flatMap((word) => word.groups));
  const hasUngrouped = words.some((word) => word.groups.length === 0);
  const [onlyGroup] = groups.size === 1 ? groups : [];
  return {
    ...list,
    distinct: [...firstRows.values()],
    savedIds: new Set(savedMemberships(snapshot).map(({ subjectId }) => subjectId)),
    groupCount: groups.size,
    hasUngrouped,
    progressCount: new Set(words.filter(({ progress }) => progress).map(({ subjectId }) => subjectId)).size,
    name: asPackName(onlyGroup && !hasUngrouped ? onlyGroup : sourceName),
  };
}
