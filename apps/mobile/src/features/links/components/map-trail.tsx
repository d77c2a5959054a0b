import type { LinkCatalogue } from '@mandarin/content/links';
import { useNavigation, useRoute } from '@react-navigation/native';
import { router } from 'expo-router';
import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { layout, space } from '@/theme';
import { printable } from '../wording';
import { PartGlyph } from './part-glyph';

const GLYPH_SIZE = 32;
/** Earlier steps come into view as the learner goes back. */
const MOST_STEPS = 12;

/** The centres of the unbroken run of maps that ends with this one, oldest first. */
function useTrail(): string[] {
  const { key, name } = useRoute();
  const routes = useNavigation().getState()?.routes ?? [];
  const trail: string[] = [];
  for (let at = routes.findIndex((route) => route.key === key); at >= 0 && routes[at].name === name; at--) {
    const params: { glyph?: string } = routes[at].params ?? {};
    trail.unshift(decodeURIComponent(params.glyph ?? ''));
  }
  return trail;
}

/** The way that the learner came. A tap on a glyph goes back to its map. */
export function MapTrail({ catalogue }: { catalogue: LinkCatalogue }) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const trail = useTrail()
    .slice(-MOST_STEPS)
    .flatMap((glyph) => catalogue.byGlyph.get(glyph) ?? []);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      style={styles.scroller}
      contentContainerStyle={styles.trail}
    >
      {trail.slice(0, -1).map((entry, index) => (
        <Fragment key={index}>
          <Tappable
            aria-label={t('links.map.backTo', { name: printable(entry.glyph) || t('links.unnamedPart') })}
            onPress={() => router.dismiss(trail.length - 1 - index)}
            style={styles.step}
          >
            <PartGlyph entry={entry} size={GLYPH_SIZE} color="primary" />
          </Tappable>
          <Icon name="chevron-right" color="softText" size={space.lg} />
        </Fragment>
      ))}
      {trail.length > 1 ? (
        <PartGlyph entry={trail[trail.length - 1]} size={GLYPH_SIZE} />
      ) : (
        <AppText variant="small" color="softText">
          {t('links.map.hint')}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  trail: { minHeight: layout.touchTarget, alignItems: 'center' },
  step: { width: layout.touchTarget, height: layout.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
