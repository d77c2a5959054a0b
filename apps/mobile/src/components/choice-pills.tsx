import { ScrollView, View } from 'react-native';
import { corner, layout, raisedSurface, raisedTint, space, themedStyles } from '@/theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** What a screen reader says, where the label and icon alone don't. */
  spokenLabel?: string;
}

interface ChoicePillsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
  /** One line that scrolls sideways, instead of several. */
  scrolls?: boolean;
  /** The pills share the whole width. */
  fills?: boolean;
}

/** A row of pills of which one is chosen. */
export function ChoicePills<Value>({ label, choices, chosen, onChoose, scrolls, fills }: ChoicePillsProps<Value>) {
  const styles = useStyles();
  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.row, !scrolls && styles.wraps]}>
      {choices.map((choice) => {
        const isChosen = choice.value === chosen;
        const ink = isChosen ? 'primaryInk' : 'softText';
        return (
          <Tappable
            key={String(choice.value)}
            role="radio"
            aria-checked={isChosen}
            aria-label={choice.spokenLabel ?? choice.label}
            onPress={() => onChoose(choice.value)}
            style={[styles.pill, fills && styles.filling, isChosen && styles.chosen]}
            sinks
          >
            {choice.icon && <Icon name={choice.icon} color={ink} size={space.lg} />}
            <AppText variant="smallStrong" color={ink} style={styles.label}>
              {choice.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
  if (!scrolls) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {pills}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: space.sm },
  filling: { flexGrow: 1, paddingHorizontal: space.xs },
  wraps: { flexWrap: 'wrap' },
  pill: {
    ...raisedSurface(palette),
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: corner.sheet,
  },
  // The darker outline marks the choice for those who can't tell the tint.
  chosen: { ...raisedTint(palette), borderColor: palette.primary, borderBottomColor: palette.primary },
  label: { flexShrink: 1 },
}));
