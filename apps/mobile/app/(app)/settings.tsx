import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { LinkRow } from '@/components/link-row';
import { RaisedCard } from '@/components/raised-card';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { AccountRow } from '@/features/account/components/account-row';
import { VoiceRow } from '@/features/audio/components/voice-row';
import { PlanRow } from '@/features/billing/components/plan-row';
import { DownloadsRow } from '@/features/downloads/components/downloads-row';
import { DataSettings } from '@/features/settings/components/data-settings';
import { StudySettings } from '@/features/settings/components/study-settings';
import { ZoneSettings } from '@/features/settings/components/zone-settings';
import { routes } from '@/lib/routes';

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
