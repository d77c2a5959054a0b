import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { layout, relief, space, themedStyles } from '@/theme';
import type { SectionName, useSections } from '../use-sections';

export type Sections = ReturnType<typeof useSections>;

interface SectionProps extends Pick<Sections, 'onHeight'> {
  name: SectionName;
  children: ReactNode;
}

/** Some cards that a section link leads to. */
export function Section({ name, onHeight, children }: SectionProps) {
  const styles = useStyles();
  const [isEmpty, setIsEmpty] = useState(false);
  return (
    <View
      style={[styles.section, isEmpty && styles.empty]}
      onLayout={({
        nativeEvent: {
          layout: { height },
        },
      }) => {
        setIsEmpty(height === 0);
        onHeight(name, height);
      }}
    >
      {children}
    </View>
  );
}

/** Stays under the title, and marks the section that is in view. */
export function SectionLinks({ present, current, goTo }: Sections) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="navigation"
      aria-label={t('characters.sections.label')}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.links}
    >
      {present.map((name) => (
        <Tappable key={name} onPress={() => goTo(name)} style={[styles.link, name === current && styles.current]}>
          <AppText variant="smallStrong" color={name === current ? 'primaryInk' : 'softText'}>
            {t(`characters.sections.${name}`)}
          </AppText>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  section: { gap: space.md },
  // It gives back the gap that the screen puts before it.
  empty: { marginTop: -space.md },
  bar: { flexGrow: 0, marginTop: -space.xxl, marginBottom: space.sm },
  links: { flexGrow: 1 },
  link: {
    flexGrow: 1,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: relief.border,
    borderBottomColor: palette.border,
  },
  current: {
    borderBottomWidth: relief.edge,
    borderBottomColor: palette.primary,
    paddingTop: relief.edge - relief.border,
  },
}));
