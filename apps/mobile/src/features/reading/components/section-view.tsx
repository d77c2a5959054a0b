import type { ReadableText, Section } from '@mandarin/content/passages';
import { memo, useCallback, useState } from 'react';
import { Pressable, StyleSheet, View, type HostInstance } from 'react-native';
import { QueryView } from '@/components/query-view';
import { space } from '@/theme';
import { useSection } from '../queries';
import type { TextPlace } from '../types';
import { SectionText, type SectionTextProps } from './section-text';

/** On a phone. It stands in for a section's height until that is known. */
const HEIGHT_PER_CHARACTER = 5;

interface SectionViewProps extends Omit<SectionTextProps, 'section' | 'onTap' | 'room'> {
  text: ReadableText;
  index: number;
  /** Of the sections that have been drawn, so that one which comes back into view moves nothing. */
  heights: Map<number, number>;
  onTap: (section: Section, place: TextPlace, glyph: HostInstance) => void;
  onTapBeside: () => void;
}

/** A section, which is annotated only once it is near the view. */
export const SectionView = memo(function SectionView({
  text,
  index,
  heights,
  onTap,
  onTapBeside,
  ...rest
}: SectionViewProps) {
  const query = useSection(text, index);
  const section = query.data;
  const [room] = useState(() => heights.get(index) ?? text.sectionLengths[index] * HEIGHT_PER_CHARACTER);
  const tap = useCallback<SectionTextProps['onTap']>(
    (place, glyph) => section && onTap(section, { ...place, section: index }, glyph),
    [section, index, onTap],
  );
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onTapBeside} style={styles.section}>
      {section ? (
        <View onLayout={({ nativeEvent }) => heights.set(index, nativeEvent.layout.height)}>
          <SectionText {...rest} section={section} room={room} onTap={tap} />
        </View>
      ) : (
        <View style={{ minHeight: room }}>{query.isError && <QueryView query={query}>{() => null}</QueryView>}</View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({ section: { paddingBottom: space.md, cursor: 'auto' } });
