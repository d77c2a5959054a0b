import type { PassageSummary, Tier, Topic } from '@mandarin/content/passages';

/** A passage before it is annotated. Its text may be in either script. */
export interface PassageDraft extends Pick<PassageSummary, 'isStarter' | 'isDialogue' | 'series'> {
  id: string;
  /** Null where its words are left to decide. */
  tier: Tier | null;
  topic: Topic;
  title: string;
  englishTitle: string | null;
  sentences: { chinese: string; english: string | null }[];
  sourceUrl: string | null;
}

/** The least counts Chinese characters and the most counts everything, so the limits hold by either count. */
export const PASSAGE_LENGTH = { least: 60, most: 500 } as const;

export const textOf = ({ sentences }: Pick<PassageDraft, 'sentences'>): string =>
  sentences.map(({ chinese }) => chinese).join('');
