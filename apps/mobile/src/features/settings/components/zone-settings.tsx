import { isKnownZone } from '@mandarin/study/days';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { useProfile } from '@/study/queries';
import { deviceZone } from '@/lib/device-zone';
import { useProfileEdit } from '../use-profile-edit';

const named = (zone: string) => ({ zone: zone.replaceAll('_', ' ') });

export function ZoneSettings() {
  const { t } = useTranslation();
  const { timezone } = useProfile();
  const edit = useProfileEdit();
  const here = deviceZone();
  return (
    <RaisedCard title={t('settings.zone.title')}>
      <AppText variant="small" color="softText">
        {t(isKnownZone(timezone) ? 'settings.zone.current' : 'settings.zone.unknown', named(timezone))}
      </AppText>
      {here !== timezone && (
        <>
          <AppText variant="small">{t('settings.zone.differs', named(here))}</AppText>
          <RaisedButton
            kind="plain"
            label={t('settings.zone.use', named(here))}
            onPress={() => edit({ timezone: here })}
          />
        </>
      )}
    </RaisedCard>
  );
}
