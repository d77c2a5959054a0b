import type { CharacterLinks, LookAlike } from '@mandarin/content/links';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { useGlyphStrokes } from '@/features/strokes';
import { describeDifference } from '../difference-wording';

interface DifferenceTextProps extends ComponentProps<typeof AppText> {
  links: CharacterLinks;
  lookAlike: LookAlike;
}

export function DifferenceText({ links, lookAlike: { entry, contrast }, ...text }: DifferenceTextProps) {
  const { t } = useTranslation();
  const own = useGlyphStrokes(links.glyph, 'mainland').data;
  const other = useGlyphStrokes(entry.glyph, 'mainland').data;
  return (
    <AppText {...text}>{own && other ? describeDifference(t, links.catalogue, contrast, [own, other]) : ' '}</AppText>
  );
}
