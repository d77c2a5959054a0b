import type { SpeechToken } from '@mandarin/content/speech';
import type { Spelling } from '@mandarin/content/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { RaisedButton } from '@/components/raised-button';
import { useScript } from '@/hooks/use-script';
import { corner, layout, space } from '@/theme';
import { t } from '@/common/i18n';
import { useSpeaker } from '../use-speaker';
import { useSpeech } from '../use-speech';

const LARGE_SIZE = 2 * layout.touchTarget;

/** Without a traditional form, `simplified` is what the screen shows. */
type Spoken = SpeechToken & Partial<Spelling>;

interface PlayButtonProps {
  /** Annotated text, or one word with its numbered pinyin. */
  speech: readonly Spoken[] | Spoken;
  /** Names the button for screen readers, in place of "Play" and the text. */
  label?: string;
  /** Plays once when it appears, and again whenever `speech` changes. */
  autoPlay?: boolean;
  /** For a screen whose subject is the sound. */
  large?: boolean;
}

/** Says a character, a word or a sentence in the learner's voice style. */
export function PlayButton({ speech, label, ...rest }: PlayButtonProps) {
  const script = useScript();
  const tokens = 'pinyin' in speech ? [speech] : speech;
  const text = tokens.map((token) => token[script] ?? token.simplified).join('');
  // Another text is another button: the old one falls silent.
  const key = text + tokens.map(({ pinyin }) => pinyin).join();
  return <SpeechButton key={key} tokens={tokens} label={label ?? t('audio.playText', { text })} {...rest} />;
}

interface SpeechButtonProps extends Omit<PlayButtonProps, 'speech'> {
  tokens: readonly SpeechToken[];
  label: string;
}

function SpeechButton({ tokens: given, label, autoPlay, large }: SpeechButtonProps) {
  const [tokens] = useState(given);
  const { isUnavailable, isPlaying, toggle } = useSpeaker(useSpeech(tokens), { autoPlay });
  return (
    <View style={styles.place}>
      <RaisedButton
        iconOnly
        kind={large || isPlaying ? 'primary' : 'plain'}
        icon={isUnavailable ? 'volume-off' : isPlaying ? 'stop' : 'volume-high'}
        label={isPlaying ? t('audio.stop') : label}
        disabled={isUnavailable}
        onPress={toggle}
        style={large && styles.large}
      />
      {isUnavailable && (
        <AppText variant="caption" color="softText" centered style={!large && styles.message}>
          {t('audio.unavailable')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', gap: space.xs / 2 },
  large: { width: LARGE_SIZE, height: LARGE_SIZE, borderRadius: corner.sheet },
  message: { maxWidth: layout.touchTarget + space.section },
});
