import type { HeldSignIn } from '@mandarin/study/sync';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { showNotice } from '@/common/notices';
import { describeFailure } from '../describe-failure';
import { describeStake } from '../describe-stake';

type Choice = 'keep' | 'replace';

/** Asks what a sign-in is to do with the progress that another account left on this device. */
export function OtherProgressSheet({ held, onClose }: { held: HeldSignIn; onClose: () => void }) {
  const { t } = useTranslation();
  const choosing = useMutation({
    mutationFn: (choice: Choice) => held[choice](),
    onSuccess: (_, choice) => showNotice({ text: t(`account.other.done.${choice}`) }),
  });
  const buttonFor = (choice: Choice) => ({
    label: t(`account.other.${choice}`),
    busy: choosing.isPending && choosing.variables === choice,
    onPress: () => choosing.isPending || choosing.mutate(choice),
  });

  function cancel() {
    if (choosing.isPending) return;
    held.cancel();
    onClose();
  }

  return (
    <Sheet title={t('account.other.title')} onClose={cancel}>
      <AppText>{t('account.other.belongsTo', { email: held.email })}</AppText>
      <AppText color="softText">{t('account.other.ifYours')}</AppText>
      <RaisedButton {...buttonFor('keep')} />
      <AppText color="softText">{`${t('account.other.ifNot')} ${describeStake(t, held)}`}</AppText>
      <RaisedButton kind="danger" {...buttonFor('replace')} />
      {choosing.error && <ErrorText>{describeFailure(t, choosing.error)}</ErrorText>}
      <RaisedButton kind="plain" label={t('common.cancel')} onPress={cancel} />
    </Sheet>
  );
}
