import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { corner, raised, raisedSurface, space, themedStyles } from '@/theme';

export interface Choosing<Value> {
  chosen: Value;
  onChoose: (value: Value) => void;
}

interface SampleChoiceProps<Value> extends Choosing<Value> {
  label: string;
  options: readonly { value: Value; name: string; sample: ReactNode }[];
  hint?: string;
}

/** A setting whose options each show a sample of what they give. */
export function SampleChoice<Value>({ label, options, hint, chosen, onChoose }: SampleChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(({ value, name, sample }) => (
          <Tappable
            key={name}
            role="radio"
            aria-checked={value === chosen}
            aria-label={name}
            onPress={() => onChoose(value)}
            style={[styles.option, value === chosen && styles.chosen]}
            sinks
          >
            {sample}
            <AppText variant="smallStrong" color={value === chosen ? 'primaryInk' : 'softText'}>
              {name}
            </AppText>
          </Tappable>
        ))}
      </View>
      {hint !== undefined && (
        <AppText variant="small" color="softText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: space.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    ...raisedSurface(palette),
    flexGrow: 1,
    // Halves, unless large text needs a row for each.
    minWidth: '48%',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: corner.card,
  },
  chosen: raised(palette.primaryTint, palette.primary, palette.primary),
}));
