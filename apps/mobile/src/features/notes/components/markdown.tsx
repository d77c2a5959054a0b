import { parseEntryId } from '@mandarin/content/dictionary';
import { noteAsWritten } from '@mandarin/content/notation';
import { isHan } from '@mandarin/content/text';
import { router } from 'expo-router';
import { Lexer, type Token, type Tokens } from 'marked';
import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { PinyinText } from '@/components/pinyin-text';
import { Tappable } from '@/components/tappable';
import { routes } from '@/common/routes';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { corner, layout, raisedSurface, relief, space, textSize, themedStyles, typeface } from '@/theme';

const CHINESE_RUN = /([\p{Script=Han}，。！？、；：（）《》]+)/u;
/** It has no italic, and slanting it blurs the tone signs. */
const ZHUYIN = /[ㄅ-ㄩ]/;

const childrenOf = (token: Token): Token[] => ('tokens' in token && token.tokens) || [];
const textOf = (token: Token): string => ('text' in token ? token.text : token.raw);
const isLink = (token: Token): token is Tokens.Link => token.type === 'link';
const isList = (token: Token): token is Tokens.List => token.type === 'list';

function Inline({ tokens, isStrong }: { tokens: readonly Token[]; isStrong?: boolean }) {
  const styles = useStyles();
  return tokens.map((token, index) => {
    if (token.type === 'br') return '\n';
    if (token.type === 'em' && ZHUYIN.test(token.raw)) {
      return (
        <Text key={index} style={styles.emphasis}>
          {childrenOf(token).map(textOf)}
        </Text>
      );
    }
    if (token.type === 'strong' || token.type === 'em') {
      return (
        <Text key={index} style={token.type === 'strong' ? styles.strong : [styles.emphasis, styles.slanted]}>
          <Inline tokens={childrenOf(token)} isStrong={token.type === 'strong'} />
        </Text>
      );
    }
    return textOf(token)
      .split(CHINESE_RUN)
      .map((run, at) =>
        at % 2 === 0 ? (
          run
        ) : (
          <HanText key={`${index} ${at}`} size={textSize.lead} style={isStrong && styles.strongChinese}>
            {run}
          </HanText>
        ),
      );
  });
}

/** A link's address is the id of an entry. */
function LinkedWord({ link: { text, href } }: { link: Tokens.Link }) {
  const styles = useStyles();
  const open = () =>
    router.push(isHan(text) ? routes.character(text, parseEntryId(href)?.pinyin.toLowerCase()) : routes.word(href));
  return (
    <Tappable role="link" onPress={open} style={styles.chip} sinks>
      <HanText size={textSize.lead}>{text}</HanText>
      <PinyinText pinyin={parseEntryId(href)?.pinyin ?? ''} of={text} size={textSize.caption} />
    </Tappable>
  );
}

/** Its links follow its text as chips, large enough for a thumb. */
function ListItem({ item }: { item: Tokens.ListItem }) {
  const styles = useStyles();
  const inline = item.tokens.flatMap(childrenOf);
  const links = inline.filter(isLink);
  return (
    <View style={styles.item}>
      <AppText style={styles.label}>
        <Inline tokens={links.length > 0 ? inline.slice(0, inline.indexOf(links[0])) : inline} />
      </AppText>
      <View style={styles.chips}>
        {links.map((link) => (
          <LinkedWord key={link.href} link={link} />
        ))}
      </View>
    </View>
  );
}

function Blocks({ tokens }: { tokens: readonly Token[] }) {
  const styles = useStyles();
  return tokens.map((token, index) => {
    if (isList(token)) return token.items.map((item, at) => <ListItem key={`${index} ${at}`} item={item} />);
    const inline = <Inline tokens={childrenOf(token)} />;
    switch (token.type) {
      case 'heading':
        return (
          <AppText key={index} variant="overline" color="softText" role="heading" aria-level={3} style={styles.heading}>
            {inline}
          </AppText>
        );
      case 'paragraph':
        return <AppText key={index}>{inline}</AppText>;
      case 'blockquote':
        return (
          <View key={index} style={styles.quote}>
            <Blocks tokens={childrenOf(token)} />
          </View>
        );
      default:
        return null;
    }
  });
}

/** The markdown of a note: headings, paragraphs, emphasis, quotations, and lists whose links are words. */
export function Markdown({ source }: { source: string }) {
  const write = useReadingWriter();
  return <Blocks tokens={useMemo(() => Lexer.lex(noteAsWritten(source, write)), [source, write])} />;
}

const useStyles = themedStyles((palette) => ({
  strong: { fontFamily: typeface.bold },
  strongChinese: { fontWeight: '700' },
  // Mostly pinyin, whose ǐ and ǒ Nunito lacks.
  emphasis: { fontFamily: 'System', fontSize: textSize.small, color: palette.softText },
  slanted: { fontStyle: 'italic' },
  heading: { marginTop: space.xs },
  quote: { paddingLeft: space.md, borderLeftWidth: relief.edge, borderLeftColor: palette.primaryTintEdge },
  item: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
  label: { flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: space.xs },
  chip: {
    ...raisedSurface(palette),
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corner.tile,
  },
}));
