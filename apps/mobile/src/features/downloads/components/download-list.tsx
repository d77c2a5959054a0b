import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/app-text';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { StatePanel } from '@/components/state-panel';
import { useLocks } from '@/features/billing';
import { megabytes } from '../describe-download';
import { useDownloadGroups } from '../use-download-groups';
import { usePartsDownload } from '../use-parts';
import { DownloadItem } from './download-item';

function DownloadAllButton({ parts }: { parts: readonly string[] }) {
  const { t } = useTranslation();
  const { status, bytes, received, start, pause } = usePartsDownload(parts);
  if (status === 'present') return null;
  if (status === 'running')
    return <RaisedButton kind="plain" icon="pause" label={t('downloads.pauseAll')} onPress={pause} />;
  return (
    <RaisedButton icon="download" label={t('downloads.all', { size: megabytes(bytes - received) })} onPress={start} />
  );
}

export function DownloadList() {
  const { t } = useTranslation();
  const groups = useDownloadGroups();
  const { isLocked } = useLocks();
  if (groups.length === 0) return <StatePanel glyph="全" message={t('downloads.nothingToDownload')} />;

  const open = groups.flatMap(({ items }) => items).filter(({ content }) => !isLocked(content));
  return (
    <>
      <AppText color="softText">{t('downloads.about')}</AppText>
      <DownloadAllButton parts={open.map(({ part }) => part)} />
      {groups.map(({ title, items }) => (
        <RaisedCard key={title} title={title}>
          {items.map((item, index) => (
            <Fragment key={item.part}>
              {index > 0 && <Divider />}
              <DownloadItem {...item} />
            </Fragment>
          ))}
        </RaisedCard>
      ))}
    </>
  );
}
