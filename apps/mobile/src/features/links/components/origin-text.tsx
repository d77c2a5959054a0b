import type { Origin } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';

/** An explanation, with its kind and who wrote it. */
export function OriginText({ origin: { kind, text } }: { origin: Origin }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText>{text}</AppText>
      <AppText variant="caption" color="softText">
        {t(`links.origin.${kind}.source`)}
      </AppText>
    </>
  );
}
