import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { RaisedButton } from '@/components/raised-button';
import { StatePanel } from '@/components/state-panel';
import { space } from '@/theme';
import { describeSize, nextStep, STEP_ICONS } from '../describe-download';
import { usePartsDownload } from '../use-parts';
import { DownloadStatus } from './download-status';

interface DownloadGateProps {
  /** Names of content pack parts. One that is bundled, or that this pack lacks, holds nothing up. */
  parts: readonly string[];
  /** Names them for the learner: "HSK 4 sentences". */
  what: string;
  /** A few lines for a card or a sheet, instead of a panel that fills a `Screen`. */
  inCard?: boolean;
  children?: ReactNode;
}

/** Shows its children once the parts are on the device, and until then offers their download. */
export function DownloadGate({ parts, what, inCard, children }: DownloadGateProps) {
  const { t } = useTranslation();
  const download = usePartsDownload(parts);
  if (download.status === 'present') return children;

  const step = nextStep(download);
  const offer = t('downloads.offer', { what });
  const controls = (
    <View style={styles.controls}>
      {inCard && <AppText variant="smallStrong">{offer}</AppText>}
      <AppText variant="small" color="softText" centered={!inCard}>
        {describeSize(t, download)}
      </AppText>
      <DownloadStatus what={what} download={download} centered={!inCard} />
      <RaisedButton
        kind={inCard || step === 'pause' ? 'plain' : 'primary'}
        icon={STEP_ICONS[step]}
        label={t(`downloads.step.${step}`)}
        onPress={step === 'pause' ? download.pause : download.start}
      />
    </View>
  );
  if (inCard) return controls;
  return (
    <StatePanel glyph="下" accent="meaning" message={offer}>
      {controls}
    </StatePanel>
  );
}

const styles = StyleSheet.create({ controls: { alignSelf: 'stretch', gap: space.sm } });
