import type { Origin } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { useReadingWriter } from '@/hooks/use-reading-writer';

/** An explanation, with its kind and who wrote it. */
export function OriginText({ origin: { kind, text } }: { origin: Origin }) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  return (
    <>
      <AppText>{write.prose(text)}</AppText>
      <AppText variant="caption" color="softText">
        {t(`links.origin.${kind}.source`)}
      </AppText>
    </>
  );
}
