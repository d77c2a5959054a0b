import type { Script } from '@mandarin/content/text';
import { useTranslation } from 'react-i18next';
import { HanText } from '@/components/han-text';
import { textSize } from '@/theme';
import { SampleChoice, type Choosing } from './sample-choice';

const SAMPLES: readonly { script: Script; text: string }[] = [
  { script: 'simplified', text: '学习' },
  { script: 'traditional', text: '學習' },
];

export function ScriptChoice(choosing: Choosing<Script>) {
  const { t } = useTranslation();
  const options = SAMPLES.map(({ script, text }) => ({
    value: script,
    name: t(`settings.script.${script}`),
    sample: (
      <HanText script={script} size={textSize.display}>
        {text}
      </HanText>
    ),
  }));
  return <SampleChoice label={t('settings.script.label')} options={options} {...choosing} />;
}
