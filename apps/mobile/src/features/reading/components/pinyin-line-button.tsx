import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ChoicePills } from '@/components/choice-pills';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { useNotationName } from '@/hooks/use-notation';
import { choosePinyinLine, PINYIN_LINES, usePinyinLine } from '../pinyin-line';

export function PinyinLineButton() {
  const { t } = useTranslation();
  const notationName = useNotationName();
  const line = usePinyinLine();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, isError } = useMutation({ mutationFn: choosePinyinLine, onSuccess: () => setIsOpen(false) });
  const choices = PINYIN_LINES.map((value) => ({ value, label: t(`reading.pinyin.lines.${value}`) }));
  return (
    <>
      <RaisedButton kind="plain" label={t('reading.pinyin.button', notationName)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('reading.pinyin.title', notationName)} onClose={() => setIsOpen(false)}>
          <ChoicePills
            fills
            label={t('reading.pinyin.title', notationName)}
            choices={choices}
            chosen={line}
            onChoose={(value) => mutate(value)}
          />
          <AppText variant="small" color="softText">
            {t('reading.pinyin.known')}
          </AppText>
          {isError && <ErrorText>{t('common.saveFailed')}</ErrorText>}
        </Sheet>
      )}
    </>
  );
}
