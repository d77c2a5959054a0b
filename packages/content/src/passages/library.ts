import { cleanText } from '../text';
import type { PassageSummary } from './passage';

/** The passages whose title, in either script or in English, holds what was typed. */
export function withTitle(passages: readonly PassageSummary[], typed: string): readonly PassageSummary[] {
  const plain = (text: string) => cleanText(text).toLowerCase().replaceAll(' ', '').replaceAll('’', "'");
  const wanted = plain(typed);
  if (!wanted) return passages;
  return passages.filter(({ title, englishTitle }) =>
    plain(`${title.simplified}|${title.traditional}|${englishTitle ?? ''}`).includes(wanted),
  );
}

/**
 * What to read next among a tier's passages: the next part of a series that is begun, and else the first that is unread.
 * Starters wait until last for a learner who is past them.
 */
export function nextPassage(
  passages: readonly PassageSummary[],
  isRead: (id: string) => boolean,
  isTrueBeginner: boolean,
): PassageSummary | undefined {
  const continues = ({ id, series }: PassageSummary, at: number) =>
    series !== null && series.part > 1 && !isRead(id) && isRead(passages[at - 1].id);
  const unread = passages.filter(({ id }) => !isRead(id));
  return passages.find(continues) ?? unread.find(({ isStarter }) => isTrueBeginner || !isStarter) ?? unread.at(0);
}
