import { estimateTier, MAX_TEXT_LENGTH, TextError } from '@mandarin/content/own-texts';
import type { ContentPack } from '@mandarin/content/pack';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useContentPack, useContentQuery } from '@/hooks/use-content';

const SAMPLE = '我们今天去银行。';

export const openOwnText = (id: string): void => router.push({ pathname: '/text/[id]', params: { id } });

/** Adds a text and opens it in the Reader, or says why it can't. `add` resolves with its id. */
export function useAdding(add: (pack: ContentPack) => Promise<string | null>, onAdded?: () => void) {
  const { t } = useTranslation();
  const pack = useContentPack();
  // What a text needs is opened while the learner is still choosing or pasting it.
  useContentQuery(['text-tools'], () => estimateTier(pack, SAMPLE));
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => add(pack),
    gcTime: 0,
    onSuccess(id) {
      if (id === null) return;
      onAdded?.();
      openOwnText(id);
    },
  });
  const refusal =
    error instanceof TextError
      ? t(`ownTexts.refused.${error.fault}`, { most: MAX_TEXT_LENGTH })
      : error && t('common.saveFailed');
  return { start: () => mutate(), reset, isPending, refusal };
}
