import { wordsWith } from '@mandarin/content/dictionary';
import { keepPreviousData } from '@tanstack/react-query';
import { useContentQuery } from '@/hooks/use-content';

export const useWordsWith = (text: string, limit: number) =>
  useContentQuery(['words-with', text, limit], (pack) => wordsWith(pack, text, limit), {
    placeholderData: keepPreviousData,
  });
