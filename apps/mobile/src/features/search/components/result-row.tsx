import type { Highlight, ResultRow as Row } from '@mandarin/content/search';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { useScript } from '@/hooks/use-script';
import { space, textSize } from '@/theme';
import { t } from '@/common/i18n';
import { EntryRow } from './entry-row';
import { PhraseRow } from './phrase-row';

interface ResultRowProps {
  row: Row;
  highlight?: Highlight;
  isRuled: boolean;
  onOpen: () => void;
}

export const ResultRow = memo(function ResultRow({ row, highlight, ...shared }: ResultRowProps) {
  const script = useScript();
  switch (row.type) {
    case 'word':
      return <EntryRow entry={row.entry} note={row.note} meaning={row.meaning} highlight={highlight} {...shared} />;
    case 'phrase':
      return <PhraseRow phrase={row.phrase} highlight={highlight} {...shared} />;
    case 'pattern':
      return (
        <PhraseRow phrase={row.pattern.example} {...shared}>
          <HanText size={textSize.title}>{row.pattern.structure[script]}</HanText>
          <AppText variant="smallStrong" style={styles.meaning}>
            {row.pattern.meaning}
          </AppText>
        </PhraseRow>
      );
    case 'sentence': {
      const { tokens, translation, corpus } = row.sentence;
      return (
        <PhraseRow
          phrase={{ tokens, english: translation }}
          matchedTokens={row.matchedTokens}
          highlight={row.highlight}
          credit={t(`sentences.corpus.${corpus}`)}
          {...shared}
        />
      );
    }
  }
});

const styles = StyleSheet.create({ meaning: { marginBottom: space.xs } });
