import type { Spelling } from '@mandarin/content/text';
import { rollingComprehension } from '@mandarin/study/reading';
import { isEverydayCharacter } from '@mandarin/study/records';
import { router, type Href } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HanText } from '@/components/han-text';
import { LinkRow } from '@/components/link-row';
import { RaisedButton } from '@/components/raised-button';
import { useLearnedIds, useReadingLogs } from '@/study/queries';
import { useScript } from '@/hooks/use-script';
import { routes } from '@/common/routes';
import { corner, layout, raisedSurface, space, themedStyles, usePalette, type Accent } from '@/theme';

interface DestinationProps {
  title: string;
  detail: string;
  glyph: Spelling;
  accent: Accent;
  href: Href;
}

function Destination({ glyph, accent, href, ...words }: DestinationProps) {
  const styles = useStyles();
  const palette = usePalette();
  const script = useScript();
  const plaque = (
    <View aria-hidden style={[styles.plaque, { backgroundColor: palette[`${accent}Tint`] }]}>
      <HanText color={accent} allowFontScaling={false}>
        {glyph[script]}
      </HanText>
    </View>
  );
  return <LinkRow {...words} leading={plaque} onPress={() => router.navigate(href)} style={styles.card} sinks />;
}

const written = (simplified: string, traditional = simplified): Spelling => ({ simplified, traditional });

export function Destinations() {
  const { t } = useTranslation();
  const styles = useStyles();
  const logs = useReadingLogs();
  const percent = useMemo(() => rollingComprehension(logs), [logs]);
  const learned = [...useLearnedIds()].filter(isEverydayCharacter).length;
  const destinations: DestinationProps[] = [
    {
      title: t('shell.tabs.read'),
      detail: percent === null ? t('home.readFirst') : t('home.comprehension', { percent }),
      glyph: written('读', '讀'),
      accent: 'reading',
      href: routes.read,
    },
    {
      title: t('shell.tabs.characters'),
      detail: t('home.learned', { learned }),
      glyph: written('字'),
      accent: 'meaning',
      href: routes.characters,
    },
    {
      title: t('shell.tabs.search'),
      detail: t('home.search'),
      glyph: written('查'),
      accent: 'sound',
      href: routes.search,
    },
  ];
  return (
    <>
      {destinations.map((destination) => (
        <Destination key={destination.title} {...destination} />
      ))}
      <View style={styles.buttons}>
        <RaisedButton
          kind="plain"
          icon="tune-variant"
          label={t('review.setup.title')}
          onPress={() => router.push(routes.quizSetup)}
          style={styles.button}
        />
        <RaisedButton
          kind="plain"
          icon="cards-outline"
          label={t('packs.title')}
          onPress={() => router.push(routes.packs)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...raisedSurface(palette), padding: space.md, borderRadius: corner.card },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1, minWidth: '45%' },
  plaque: {
    width: layout.touchTarget + space.xs,
    height: layout.touchTarget + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.tile,
  },
}));
