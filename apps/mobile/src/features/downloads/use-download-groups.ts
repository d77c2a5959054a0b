import { TIERS, tierPart } from '@mandarin/content/passages';
import { sentencesPart } from '@mandarin/content/sentences';
import { VOICE_STYLES, voicePart } from '@mandarin/content/speech';
import type { Lockable } from '@mandarin/study/entitlement';
import { LEVELS } from '@mandarin/study/records';
import { useTranslation } from 'react-i18next';
import { useContentPack } from '@/hooks/use-content';

export interface Downloadable {
  part: string;
  title: string;
  content: Lockable;
}

/** What this content pack offers to download: by level, by tier and by voice. */
export function useDownloadGroups(): { title: string; items: Downloadable[] }[] {
  const { t } = useTranslation();
  const { parts } = useContentPack().manifest;
  const group = (title: string, items: Downloadable[]) => ({
    title,
    items: items.filter(({ part }) => parts[part]?.bundled === false),
  });
  const sentences = LEVELS.map((level) => ({
    part: sentencesPart(level),
    title: t('common.level', { level }),
    content: { level },
  }));
  const passages = TIERS.map((tier) => ({
    part: tierPart(tier),
    title: `${t('reading.tier', { tier })} · ${t(`reading.tierNames.${tier}`)}`,
    content: { tier },
  }));
  const voices = VOICE_STYLES.map((voice) => ({
    part: voicePart(voice),
    title: t(`audio.voices.style${voice}.speaker`),
    content: { voice },
  }));
  return [
    group(t('downloads.sentences'), sentences),
    group(t('downloads.passages'), passages),
    group(t('downloads.voices'), voices),
  ].filter(({ items }) => items.length > 0);
}
