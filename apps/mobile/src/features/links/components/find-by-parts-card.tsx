import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { LinkRow } from '@/components/link-row';
import { RaisedCard } from '@/components/raised-card';
import { routes } from '@/common/routes';

export function FindByPartsCard() {
  const { t } = useTranslation();
  return (
    <RaisedCard>
      <LinkRow
        leading={<Icon name="puzzle-outline" color="primary" />}
        title={t('links.parts.title')}
        detail={t('links.parts.detail')}
        onPress={() => router.push(routes.findByParts)}
      />
    </RaisedCard>
  );
}
