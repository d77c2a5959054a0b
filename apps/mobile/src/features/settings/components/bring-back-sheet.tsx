import type { Skipped } from '@mandarin/study/backup';
import type { AnyRecord } from '@mandarin/study/records';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { CheckRow } from '@/components/check-row';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { showNotice } from '@/common/notices';
import { bringBack } from '../actions';

const KINDS = ['packs', 'memberships', 'settings'] as const;

export const skippedKinds = (skipped: Skipped) => KINDS.filter((kind) => skipped[kind].length > 0);

interface BringBackSheetProps {
  records: readonly AnyRecord[];
  skipped: Skipped;
  onClose: () => void;
}

/** Offers what a file holds and this device has since deleted or changed, which merging alone would leave out. */
export function BringBackSheet({ records, skipped, onClose }: BringBackSheetProps) {
  const { t } = useTranslation();
  const offered = skippedKinds(skipped);
  const [ticked, setTicked] = useState(offered);
  const toggle = (kind: keyof Skipped) =>
    setTicked(ticked.includes(kind) ? ticked.filter((other) => other !== kind) : [...ticked, kind]);
  const saving = useMutation({
    mutationFn: () => bringBack(records, ticked),
    onSuccess() {
      showNotice({ text: t('settings.data.bringBack.done') });
      onClose();
    },
  });
  const names = skipped.packs.map(({ name }) => name).join(', ');
  return (
    <Sheet title={t('settings.data.bringBack.title')} onClose={onClose}>
      <AppText>{t('settings.data.bringBack.lead')}</AppText>
      {offered.map((kind) => (
        <CheckRow key={kind} checked={ticked.includes(kind)} onPress={() => toggle(kind)}>
          <AppText variant="strong" style={styles.words}>
            {t(`settings.data.bringBack.${kind}`, { count: skipped[kind].length, names })}
          </AppText>
        </CheckRow>
      ))}
      {saving.isError && <ErrorText>{t('common.saveFailed')}</ErrorText>}
      <RaisedButton
        label={t('settings.data.bringBack.confirm')}
        disabled={ticked.length === 0}
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
      <RaisedButton kind="plain" label={t('settings.data.bringBack.decline')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
