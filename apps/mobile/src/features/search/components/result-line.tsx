import type { ResultGroup } from '@mandarin/content/search';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { useNotationName } from '@/hooks/use-notation';
import { corner, layout, space, themedStyles } from '@/theme';
import { t } from '@/common/i18n';
import type { ResultItem } from '../result-lines';
import { FurtherSentences } from './further-sentences';
import { ResultRow } from './result-row';
import { useRowStyles } from './row-styles';

interface ResultLineProps {
  line: ResultItem;
  onMore: (group: ResultGroup) => void;
  onOpen: () => void;
}

export function ResultLine({ line, onMore, onOpen }: ResultLineProps) {
  const notationName = useNotationName();
  const [styles, { ruled }] = [useStyles(), useRowStyles()];
  switch (line.type) {
    case 'row':
      return <ResultRow row={line.row} highlight={line.highlight} isRuled={line.isRuled} onOpen={onOpen} />;
    case 'further':
      return <FurtherSentences further={line.further} />;
    case 'sense': {
      const { sense } = line;
      const words = sense ? [t(`search.classes.${sense.wordClass}`), sense.label] : [t('search.otherWords')];
      return (
        <AppText variant="smallStrong" color="meaning" style={styles.sense}>
          {words.filter(Boolean).join(' · ')}
        </AppText>
      );
    }
    case 'label':
      return (
        <>
          <AppText
            variant="overline"
            color="softText"
            role="heading"
            aria-level={2}
            style={[styles.label, !line.isFirst && ruled]}
          >
            {t(`search.groups.${line.kind}`, notationName)}
          </AppText>
          {line.kind === 'english-sentence' && (
            <AppText variant="small" color="sound">
              {t('search.noTranslation')}
            </AppText>
          )}
        </>
      );
    case 'more':
      return (
        <Tappable
          aria-label={t('search.moreOf', { group: t(`search.groups.${line.group.kind}`, notationName) })}
          onPress={() => onMore(line.group)}
          style={[styles.more, ruled]}
        >
          <AppText variant="smallStrong" color="primary">
            {t('search.more')}
          </AppText>
          <Icon name="chevron-down" color="primary" />
        </Tappable>
      );
  }
}

const useStyles = themedStyles((palette) => ({
  label: { paddingTop: space.md },
  sense: {
    marginTop: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
    borderRadius: corner.small,
    overflow: 'hidden',
    backgroundColor: palette.meaningTint,
  },
  more: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
}));
