import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { space } from '@/theme';
import { addPastedText } from '../actions';
import { useAdding } from '../use-adding';

/** Offers the Reader for a paste that is too long to search for. */
export function OpenInReader({ pasted, onAdded }: { pasted: string; onAdded: () => void }) {
  const { t } = useTranslation();
  const { start, isPending, refusal } = useAdding((pack) => addPastedText(pack, pasted), onAdded);
  return (
    <View style={styles.offer}>
      <RaisedButton icon="book-open-variant" label={t('ownTexts.openInReader')} busy={isPending} onPress={start} />
      {refusal ? <ErrorText>{refusal}</ErrorText> : null}
      <AppText variant="small" color="softText">
        {t('ownTexts.willBeKept')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.sm, paddingTop: space.md } });
