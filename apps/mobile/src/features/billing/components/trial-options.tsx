import { LOCAL_BEHAVIOURS } from '@mandarin/study/billing';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ChoicePills } from '@/components/choice-pills';
import { ErrorText } from '@/components/error-text';
import { IconAction } from '@/components/icon-action';
import { Sheet } from '@/components/sheet';
import { setLocalBehaviour } from '../actions';
import { useLocalBehaviour } from '../queries';

/** Sets how the local billing service answers, so that refusal, grace and expiry can be tried on any build. */
export function TrialOptions() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: behaviour } = useLocalBehaviour();
  const setting = useMutation({ mutationFn: setLocalBehaviour });
  const choices = LOCAL_BEHAVIOURS.map((value) => ({ value, label: t(`billing.trial.behaviour.${value}`) }));
  return (
    <>
      <IconAction
        icon="flask-outline"
        color="softText"
        label={t('billing.trial.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('billing.trial.title')} onClose={() => setIsOpen(false)}>
          <AppText>{t('billing.trial.explanation')}</AppText>
          <ChoicePills
            label={t('billing.trial.title')}
            choices={choices}
            chosen={behaviour}
            onChoose={(value) => value && setting.mutate(value)}
          />
          {setting.isError && <ErrorText>{t('common.saveFailed')}</ErrorText>}
        </Sheet>
      )}
    </>
  );
}
