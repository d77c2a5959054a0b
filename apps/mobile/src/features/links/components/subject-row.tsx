import type { LinkedGlyph } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkRow } from '@/components/link-row';
import { corner, space, usePalette, type Accent } from '@/theme';
import { openCharacter } from '../navigation';
import { joined, printable } from '../wording';
import { PartGlyph } from './part-glyph';

const GLYPH_SIZE = 64;

interface SubjectRowProps {
  entry: LinkedGlyph;
  accent: Accent;
  title: string;
  detail: string;
}

/** The glyph that a page is about. It leads to its Character Detail. */
export function SubjectRow({ entry, accent, title, detail }: SubjectRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <LinkRow
      aria-label={t('links.open', { name: joined(', ', printable(entry.glyph), title, detail) })}
      leading={
        <View style={[styles.plaque, { backgroundColor: palette[`${accent}Tint`] }]}>
          <PartGlyph entry={entry} size={GLYPH_SIZE} color={accent} />
        </View>
      }
      title={title}
      detail={detail}
      onPress={() => openCharacter(entry.glyph)}
    />
  );
}

const styles = StyleSheet.create({ plaque: { padding: space.xs, borderRadius: corner.card } });
