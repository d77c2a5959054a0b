import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { OwnTextGate } from '@/features/own-texts';
import { Reader } from '@/features/reading';

export default function OwnTextRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const rate = (tapped: string) => router.push({ pathname: '/text/[id]/rating', params: { id, tapped } });
  const credit = (
    <AppText variant="caption" color="softText">
      {t('ownTexts.credit')}
    </AppText>
  );
  return (
    <OwnTextGate id={id}>
      {({ text, tier, place }) => {
        const heading = (
          <>
            <HanText role="heading" aria-level={1}>
              {text.title.simplified}
            </HanText>
            <AppText variant="small" color="softText">
              {t('ownTexts.tier', { tier })} · {t(`reading.tierNames.${tier}`)}
            </AppText>
          </>
        );
        return <Reader key={id} text={text} place={place} heading={heading} credit={credit} onFinish={rate} />;
      }}
    </OwnTextGate>
  );
}
