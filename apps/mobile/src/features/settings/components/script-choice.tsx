import type { Script } from '@mandarin/content/text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { Tappable } from '@/components/tappable';
import { corner, raised, raisedSurface, space, sunk, textSize, themedStyles } from '@/theme';

const SAMPLES: readonly { script: Script; sample: string }[] = [
  { script: 'simplified', sample: '学习' },
  { script: 'traditional', sample: '學習' },
];

export function ScriptChoice({ chosen, onChoose }: { chosen: Script; onChoose: (script: Script) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">{t('settings.script.label')}</AppText>
      <View role="radiogroup" aria-label={t('settings.script.label')} style={styles.options}>
        {SAMPLES.map(({ script, sample }) => (
          <Tappable
            key={script}
            role="radio"
            aria-checked={script === chosen}
            aria-label={t(`settings.script.${script}`)}
            onPress={() => onChoose(script)}
            style={[styles.option, script === chosen && styles.chosen]}
            pressedStyle={sunk}
          >
            <HanText script={script} size={textSize.display}>
              {sample}
            </HanText>
            <AppText variant="smallStrong" color={script === chosen ? 'primaryInk' : 'softText'}>
              {t(`settings.script.${script}`)}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: space.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    ...raisedSurface(palette),
    flexGrow: 1,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: corner.card,
  },
  chosen: raised(palette.primaryTint, palette.primary, palette.primary),
}));
