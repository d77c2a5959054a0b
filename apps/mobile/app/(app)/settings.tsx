import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { LinkRow } from '@/components/link-row';
import { RaisedCard } from '@/components/raised-card';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { AccountRow } from '@/features/account';
import { VoiceRow } from '@/features/audio';
import { PlanRow } from '@/features/billing';
import { DownloadsRow } from '@/features/downloads';
import { DataSettings, StudySettings, ZoneSettings } from '@/features/settings';
import { routes } from '@/common/routes';

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <Screen bar={<TitleBar title={t('settings.title')} />}>
      <StudySettings />
      <RaisedCard>
        <VoiceRow />
        <Divider />
        <PlanRow />
      </RaisedCard>
      <RaisedCard>
        <AccountRow />
        <Divider />
        <DownloadsRow />
      </RaisedCard>
      <ZoneSettings />
      <DataSettings />
      <RaisedCard>
        <LinkRow
          title={t('settings.about.title')}
          detail={t('settings.about.detail')}
          onPress={() => router.push(routes.about)}
        />
      </RaisedCard>
    </Screen>
  );
}
