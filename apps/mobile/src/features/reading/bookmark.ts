import * as z from 'zod/mini';
import { queryClient } from '@/common/query-client';
import { deviceValue } from '@/lib/storage/device-value';

const bookmarkSchema = z.object({
  /** The section at the top of the view. */
  section: z.int().check(z.gte(0)),
  /** The places tapped since the last rating, encoded. */
  tapped: z.array(z.string()),
});

type Bookmark = z.infer<typeof bookmarkSchema>;

export const NO_BOOKMARK: Bookmark = { section: 0, tapped: [] };

const stored = (textId: string) => deviceValue(`bookmarks/${textId}`, bookmarkSchema, NO_BOOKMARK);
const keyOf = (textId: string) => ['bookmark', textId];

/** Where the learner is in a text and what they have tapped, kept on this device. */
export const readBookmark = (textId: string): Promise<Bookmark> =>
  queryClient.ensureQueryData({
    queryKey: keyOf(textId),
    queryFn: () =>
      stored(textId)
        .read()
        .catch(() => NO_BOOKMARK),
  });

export async function moveBookmark(textId: string, change: (bookmark: Bookmark) => Partial<Bookmark>): Promise<void> {
  const loaded = await readBookmark(textId);
  // Another change may have come while that loaded.
  const latest = queryClient.getQueryData<Bookmark>(keyOf(textId)) ?? loaded;
  const moved = { ...latest, ...change(latest) };
  queryClient.setQueryData(keyOf(textId), moved);
  // The learner asked to read, not to save, so a full disk is no reason to interrupt them. Memory still has it.
  await stored(textId)
    .write(moved)
    .catch(() => undefined);
}
