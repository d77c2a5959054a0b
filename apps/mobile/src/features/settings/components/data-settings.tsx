import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Icon } from '@/components/icon';
import { LinkRow } from '@/components/link-row';
import { RaisedCard } from '@/components/raised-card';
import { ResetSheet } from '@/features/account';
import { exportRecords } from '../actions';
import { ImportRow } from './import-row';
import { TaskRow } from '@/components/task-row';

export function DataSettings() {
  const { t } = useTranslation();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const exporting = useMutation({ mutationFn: exportRecords });
  return (
    <RaisedCard title={t('settings.data.title')}>
      <TaskRow
        title={t('settings.data.export')}
        detail={t('settings.data.exportDetail')}
        icon="tray-arrow-up"
        busy={exporting.isPending}
        error={exporting.error && t('settings.data.exportFailed')}
        onPress={() => exporting.mutate()}
      />
      <Divider />
      <ImportRow title={t('settings.data.import')} detail={t('settings.data.importDetail')} />
      <Divider />
      <LinkRow
        title={t('settings.data.reset')}
        detail={t('settings.data.resetDetail')}
        trailing={<Icon name="trash-can-outline" color="danger" />}
        onPress={() => setIsConfirmingReset(true)}
      />
      {isConfirmingReset && <ResetSheet onClose={() => setIsConfirmingReset(false)} />}
    </RaisedCard>
  );
}
