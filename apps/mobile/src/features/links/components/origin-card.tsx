import type { CharacterLinks, OldForm } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/app-text';
import { RaisedCard } from '@/components/raised-card';
import { space, usePalette } from '@/theme';
import { useOldForms } from '../queries';
import { OriginText } from './origin-text';

const FORM_SIZE = 56;

function Tracing({ script, width, height, path }: OldForm) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [name, age] = [t(`links.oldForm.${script}.name`), t(`links.oldForm.${script}.age`)];
  return (
    <View accessible role="img" aria-label={`${name}, ${age}`} style={styles.form}>
      <Svg width={FORM_SIZE} height={FORM_SIZE} viewBox={`0 ${-height} ${width} ${height}`}>
        <Path d={path} transform="scale(1, -1)" fill={palette.text} />
      </Svg>
      <AppText variant="badge" centered>
        {name}
      </AppText>
      <AppText variant="caption" color="softText" centered>
        {age}
      </AppText>
    </View>
  );
}

/** Why a glyph looks as it does, and how it was first written. */
export function OriginCard({ links: { glyph, origin } }: { links: CharacterLinks }) {
  const { t } = useTranslation();
  const { data: forms = [] } = useOldForms(glyph);
  if (!origin && !forms.length) return null;
  return (
    <RaisedCard title={t(origin ? `links.origin.${origin.kind}.title` : 'links.oldForm.title')}>
      {origin && <OriginText origin={origin} />}
      {origin?.kind === 'aid' && forms.length > 0 && (
        <AppText variant="overline" color="softText">
          {t('links.oldForm.title')}
        </AppText>
      )}
      {forms.length > 0 && (
        <View style={styles.forms}>
          {forms.map((form) => (
            <Tracing key={form.script} {...form} />
          ))}
        </View>
      )}
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  forms: { flexDirection: 'row', gap: space.sm },
  form: { flex: 1, alignItems: 'center' },
});
