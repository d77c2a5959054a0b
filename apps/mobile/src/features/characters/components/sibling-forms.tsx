import type { GlyphInfo } from '@mandarin/content/characters';
import { useTranslation } from 'react-i18next';
import { HanText } from '@/components/han-text';
import { Tappable } from '@/components/tappable';
import { openCharacter } from '@/features/links';
import { corner, layout, raisedSurface, textSize, themedStyles } from '@/theme';

/** The other ways to write a character, each a tap away: 發 and 髮 beside 发. */
export function SiblingForms({ info }: { info: GlyphInfo }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return info.siblings.map((glyph) => {
    const script = glyph === info.simplified ? 'simplified' : 'traditional';
    return (
      <Tappable
        key={glyph}
        aria-label={t(`characters.form.${script}`, { glyph })}
        onPress={() => openCharacter(glyph)}
        style={styles.form}
        sinks
      >
        <HanText size={textSize.heading} color="softText" script={script}>
          {glyph}
        </HanText>
      </Tappable>
    );
  });
}

const useStyles = themedStyles((palette) => ({
  form: {
    ...raisedSurface(palette),
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.tile,
  },
}));
