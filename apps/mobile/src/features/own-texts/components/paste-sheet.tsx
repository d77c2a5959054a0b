import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { addPastedText } from '../actions';
import { useAdding } from '../use-adding';

const FIELD_HEIGHT = 160;

export const EMPTY_DRAFT = { title: '', body: '' };

interface PasteSheetProps {
  /** Held by the screen, so that closing the sheet loses nothing. */
  draft: typeof EMPTY_DRAFT;
  onChange: (draft: typeof EMPTY_DRAFT) => void;
  onClose: () => void;
}

export function PasteSheet({ draft: { title, body }, onChange, onClose }: PasteSheetProps) {
  const { t } = useTranslation();
  const { start, reset, isPending, refusal } = useAdding(
    (pack) => addPastedText(pack, body, title),
    () => {
      onChange(EMPTY_DRAFT);
      onClose();
    },
  );
  return (
    <Sheet title={t('ownTexts.paste')} onClose={onClose}>
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        label={t('ownTexts.body')}
        value={body}
        error={refusal}
        style={styles.body}
        onChangeText={(typed) => {
          onChange({ title, body: typed });
          reset();
        }}
      />
      <TextField
        label={t('ownTexts.optionalTitle')}
        value={title}
        onChangeText={(typed) => onChange({ body, title: typed })}
      />
      <RaisedButton label={t('ownTexts.saveAndRead')} disabled={body === ''} busy={isPending} onPress={start} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { height: FIELD_HEIGHT } });
