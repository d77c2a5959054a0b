import type { KeyValue, KeyValueEntry } from '../store/key-value';
import { OWN_TEXT_TYPE, textSummarySchema, type OwnText, type TextSummary } from './own-text';

const SUMMARY = 'texts/summary/';
const BODY = 'texts/body/';

/** The learner's own texts. They share the records' storage, so a reset removes them, but they never sync. */
export interface TextShelf {
  /** The newest first. */
  list(): Promise<TextSummary[]>;
  read(id: string): Promise<OwnText | null>;
  readAll(): Promise<OwnText[]>;
  /** Keeps those that are new, or were renamed later than the shelf's. Resolves with how many. */
  add(texts: readonly OwnText[]): Promise<number>;
  rename(id: string, title: string, now: number): Promise<void>;
  remove(id: string): Promise<void>;
}

function parseSummary(stored: string | null): TextSummary | undefined {
  try {
    return textSummarySchema.parse(JSON.parse(stored ?? ''));
  } catch {
    return undefined;
  }
}

const summaryEntry = (text: TextSummary): KeyValueEntry => [
  SUMMARY + text.id,
  JSON.stringify(textSummarySchema.parse(text)),
];

export function textShelf(storage: KeyValue): TextShelf {
  const summaryOf = async (id: string) => parseSummary(await storage.get(SUMMARY + id));

  async function list(): Promise<TextSummary[]> {
    const stored = await storage.getMany((await storage.keys()).filter((key) => key.startsWith(SUMMARY)));
    return stored.flatMap((value) => parseSummary(value) ?? []).sort((a, b) => b.addedAt - a.addedAt);
  }

  async function read(id: string): Promise<OwnText | null> {
    const [summary, body] = await Promise.all([summaryOf(id), storage.get(BODY + id)]);
    return summary && body ? { type: OWN_TEXT_TYPE, ...summary, body } : null;
  }

  return {
    list,
    read,
    readAll: async () => (await Promise.all((await list()).map(({ id }) => read(id)))).filter((text) => text !== null),
    async add(texts) {
      let kept = 0;
      for (const text of texts) {
        if (((await summaryOf(text.id))?.updatedAt ?? -1) >= text.updatedAt) continue;
        const summary = summaryEntry(text);
        // The summary is written last and removed first, so a text that is listed is whole.
        await storage.setMany([[BODY + text.id, text.body]]);
        await storage.setMany([summary]);
        kept++;
      }
      return kept;
    },
    async rename(id, title, now) {
      const summary = await summaryOf(id);
      if (!summary) return;
      await storage.setMany([summaryEntry({ ...summary, title, updatedAt: Math.max(now, summary.updatedAt + 1) })]);
    },
    async remove(id) {
      await storage.removeMany([SUMMARY + id]);
      await storage.removeMany([BODY + id]);
    },
  };
}
