import { useTranslation } from 'react-i18next';
import { AppText } from './app-text';
import { ErrorText } from './error-text';
import { RaisedButton } from './raised-button';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  /** What will be lost, and what will stay. */
  consequence: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  busy?: boolean;
  error?: string | null;
}

/** Asks before something that can't be undone. */
export function ConfirmSheet({ title, consequence, confirmLabel, onConfirm, onClose, busy, error }: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{consequence}</AppText>
      {error ? <ErrorText>{error}</ErrorText> : null}
      <RaisedButton kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <RaisedButton kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
