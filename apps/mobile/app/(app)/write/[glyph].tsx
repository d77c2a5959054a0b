import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { useCharacterLinks } from '@/features/links';
import { useGlyphStrokes } from '@/features/strokes';
import { WritingPractice } from '@/features/writing';

export default function WriteRoute() {
  const { t } = useTranslation();
  const { glyph } = useLocalSearchParams<{ glyph: string }>();
  const links = useCharacterLinks(glyph);
  return (
    <Screen bar={<TitleBar title={t('writing.title')} />}>
      {/* A stroke that starts at the left edge must not swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <QueryView query={useGlyphStrokes(glyph)} notFound={t('strokes.none')}>
        {(drawing) => (
          <QueryView query={links}>
            {({ entry }) => <WritingPractice key={glyph + drawing.standard} drawing={drawing} entry={entry} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
