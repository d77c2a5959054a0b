import { countCharacters, estimateTier, prepareFile, prepareText, suggestedTitle } from '@mandarin/content/own-texts';
import type { ContentPack } from '@mandarin/content/pack';
import { OWN_TEXT_TYPE, tidyTitle, type OwnText } from '@mandarin/study/texts';
import { moveBookmark, NO_BOOKMARK } from '@/features/reading';
import { newRecordId } from '@/study/actions';
import { queryClient } from '@/common/query-client';
import { pickFile } from '@/lib/user-files';
import { OWN_TEXTS_KEY } from './queries';
import { shelf } from './shelf';

const relisted = <Result>(change: Promise<Result>): Promise<Result> =>
  change.finally(() => queryClient.invalidateQueries({ queryKey: OWN_TEXTS_KEY }));

/** Imports texts, then the rest, and resolves with how many of both were new. A failure takes the added texts back. */
export async function importWithTexts(texts: readonly OwnText[], importRest: () => Promise<number>): Promise<number> {
  const held = new Set((await shelf.list()).map(({ id }) => id));
  try {
    return (await relisted(shelf.add(texts))) + (await importRest());
  } catch (error) {
    await relisted(Promise.all(texts.filter(({ id }) => !held.has(id)).map(({ id }) => shelf.remove(id))));
    throw error;
  }
}

async function keep(pack: ContentPack, body: string, typedTitle: string): Promise<string> {
  const [id, now] = [`own-${newRecordId()}`, Date.now()];
  const title = tidyTitle(typedTitle) || tidyTitle(suggestedTitle(body));
  const facts = { tier: await estimateTier(pack, body), characterCount: countCharacters(body) };
  await relisted(shelf.add([{ type: OWN_TEXT_TYPE, id, title, ...facts, addedAt: now, updatedAt: now, body }]));
  return id;
}

/** Resolves with the text's id. Rejects with `TextError` if it is refused. */
export const addPastedText = async (pack: ContentPack, pasted: string, title = ''): Promise<string> =>
  keep(pack, prepareText(pasted), title);

/** The same for a file, or null if none was chosen. */
export async function addTextFile(pack: ContentPack): Promise<string | null> {
  const file = await pickFile();
  return file && keep(pack, await prepareFile(file), file.name.replace(/\.\w+$/, ''));
}

export const renameText = (id: string, title: string): Promise<void> =>
  relisted(shelf.rename(id, tidyTitle(title), Date.now()));

export async function deleteText(id: string): Promise<void> {
  await relisted(shelf.remove(id));
  await moveBookmark(id, () => NO_BOOKMARK);
}
