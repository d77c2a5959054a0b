import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconAction } from '@/components/icon-action';
import { LinkRow } from '@/components/link-row';
import { LockBadge, useLocks } from '@/features/billing';
import { useContentPack } from '@/hooks/use-content';
import { removeDownload } from '@/lib/content/downloads';
import { routes } from '@/common/routes';
import { layout, space } from '@/theme';
import { describeSize, nextStep, STEP_ICONS } from '../describe-download';
import type { Downloadable } from '../use-download-groups';
import { usePartsDownload } from '../use-parts';
import { DownloadStatus } from './download-status';

function RemoveAction({ part, title }: Pick<Downloadable, 'part' | 'title'>) {
  const { t } = useTranslation();
  const { parts } = useContentPack().manifest;
  const [isConfirming, setIsConfirming] = useState(false);
  const removing = useMutation({ mutationFn: () => removeDownload(part, parts[part]) });
  return (
    <>
      <IconAction
        icon="trash-can-outline"
        color="softText"
        label={t('downloads.stepFor', { step: t('downloads.remove'), what: title })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('downloads.removeTitle', { what: title })}
          consequence={t('downloads.removeConsequence')}
          confirmLabel={t('downloads.remove')}
          busy={removing.isPending}
          error={removing.error && t('downloads.removeFailed')}
          onConfirm={() => removing.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** What was downloaded under a plan that has since ended can still be removed. */
export function DownloadItem({ part, title, content }: Downloadable) {
  const { t } = useTranslation();
  const download = usePartsDownload([part]);
  const isLocked = useLocks().isLocked(content);
  const { status, received } = download;
  const size = describeSize(t, download);
  const step = nextStep(download);

  if (isLocked && received === 0) {
    return <LinkRow title={title} detail={size} trailing={<LockBadge />} onPress={() => router.push(routes.paywall)} />;
  }
  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" color={status === 'present' ? 'primary' : 'softText'}>
            {status === 'present' ? t('downloads.present', { size }) : size}
          </AppText>
        </View>
        {isLocked && <LockBadge />}
        {received > 0 && status !== 'running' && <RemoveAction part={part} title={title} />}
        {status !== 'present' && (!isLocked || step === 'pause') && (
          <IconAction
            icon={STEP_ICONS[step]}
            color="primary"
            label={t('downloads.stepFor', { step: t(`downloads.step.${step}`), what: title })}
            onPress={step === 'pause' ? download.pause : download.start}
          />
        )}
      </View>
      <DownloadStatus what={title} download={download} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm },
  row: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
