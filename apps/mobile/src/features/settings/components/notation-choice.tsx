import type { Notation } from '@mandarin/content/text';
import { useTranslation } from 'react-i18next';
import { PinyinText } from '@/components/pinyin-text';
import { NotationContext } from '@/hooks/use-notation';
import { textSize } from '@/theme';
import { SampleChoice, type Choosing } from './sample-choice';

const NOTATIONS: readonly Notation[] = ['pinyin', 'zhuyin'];

export function NotationChoice(choosing: Choosing<Notation>) {
  const { t } = useTranslation();
  const options = NOTATIONS.map((notation) => ({
    value: notation,
    name: t(`common.notation.${notation}.name`),
    sample: (
      <NotationContext value={notation}>
        <PinyinText pinyin="xue2 xi2" of={null} size={textSize.lead} />
      </NotationContext>
    ),
  }));
  return <SampleChoice label={t('settings.notation')} options={options} {...choosing} />;
}
