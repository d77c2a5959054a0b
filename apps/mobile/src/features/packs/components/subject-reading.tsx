import type { Token } from '@mandarin/content/text';
import { Fragment, type ComponentProps } from 'react';
import { Text } from 'react-native';
import { PinyinText } from '@/components/pinyin-text';

type SubjectReadingProps = ComponentProps<typeof PinyinText> & { words: readonly Token[] };

/** A subject's reading. That of a phrase is parted into its words, unless the learner gave it another. */
export function SubjectReading({ words, ...whole }: SubjectReadingProps) {
  if (words.length < 2 || words.map(({ pinyin }) => pinyin).join(' ') !== whole.pinyin)
    return <PinyinText {...whole} />;
  return (
    <Text style={whole.style}>
      {words.map(({ simplified, pinyin }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          <PinyinText pinyin={pinyin ?? ''} of={simplified} size={whole.size} />
        </Fragment>
      ))}
    </Text>
  );
}
