import type { CharacterLinks } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { LinkRow } from '@/components/link-row';
import { RaisedCard } from '@/components/raised-card';
import { openMap } from '../navigation';

export function MapCard({ links: { glyph, script, entry } }: { links: CharacterLinks }) {
  const { t } = useTranslation();
  if (!entry) return null;
  return (
    <RaisedCard>
      <LinkRow
        leading={<Icon name="graph-outline" color="primary" />}
        title={t('links.map.title')}
        detail={t('links.map.detail')}
        onPress={() => openMap(glyph, script)}
      />
    </RaisedCard>
  );
}
