import Constants from 'expo-constants';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/app-text';
import { FactRow } from '@/components/fact-row';
import { Icon } from '@/components/icon';
import { LinkRow } from '@/components/link-row';
import { RaisedCard } from '@/components/raised-card';
import { useContentPack } from '@/hooks/use-content';
import { showNotice } from '@/common/notices';
import { Gradually } from '@/components/gradually';

const COUNTED = ['characters', 'entries', 'sentences', 'passages', 'topics', 'voices'] as const;
const CREDITS_IN_VIEW = 6;

export function About() {
  const { t } = useTranslation();
  const { format, hash, counts, credits, levelsEstimated } = useContentPack().manifest;
  const open = (url: string) => Linking.openURL(url).catch(() => showNotice({ text: t('settings.about.linkFailed') }));
  return (
    <>
      <RaisedCard title={t('common.appName')}>
        <FactRow name={t('settings.about.appVersion')} value={Constants.expoConfig?.version ?? ''} />
        <FactRow name={t('settings.about.contentVersion')} value={`${format}-${hash}`} />
      </RaisedCard>
      <RaisedCard title={t('settings.about.content')}>
        {COUNTED.map((name) => (
          <FactRow
            key={name}
            name={t(`settings.about.counts.${name}`)}
            value={t('settings.about.number', { value: counts[name] })}
          />
        ))}
        {levelsEstimated && <AppText variant="small">{t('settings.about.levelsEstimated')}</AppText>}
      </RaisedCard>
      <RaisedCard title={t('settings.about.credits')}>
        <Gradually items={[...credits.entries()]} first={CREDITS_IN_VIEW}>
          {([index, { what, credit, licence, url }]) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <LinkRow
                role="link"
                title={what}
                detail={t('settings.about.creditDetail', { credit, licence })}
                trailing={<Icon name="open-in-new" color="softText" />}
                onPress={() => void open(url)}
              />
            </Fragment>
          )}
        </Gradually>
      </RaisedCard>
    </>
  );
}
