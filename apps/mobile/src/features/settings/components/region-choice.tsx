import type { Region, Script, Spelling } from '@mandarin/content/text';
import { useTranslation } from 'react-i18next';
import { HanText } from '@/components/han-text';
import { textSize } from '@/theme';
import { SampleChoice, type Choosing } from './sample-choice';

const TAXIS: readonly (Spelling & { region: Region })[] = [
  { region: 'mainland', simplified: '出租车', traditional: '出租車' },
  { region: 'taiwan', simplified: '计程车', traditional: '計程車' },
];

export function RegionChoice({ script, ...choosing }: Choosing<Region> & { script: Script }) {
  const { t } = useTranslation();
  const options = TAXIS.map((taxi) => ({
    value: taxi.region,
    name: t(`settings.region.${taxi.region}`),
    sample: (
      <HanText script={script} size={textSize.heading}>
        {taxi[script]}
      </HanText>
    ),
  }));
  return (
    <SampleChoice label={t('settings.region.label')} hint={t('settings.region.hint')} options={options} {...choosing} />
  );
}
