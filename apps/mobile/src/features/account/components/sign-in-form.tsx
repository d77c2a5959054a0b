import { signInSchema, signUpSchema } from '@mandarin/study/sync';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { ChoicePills } from '@/components/choice-pills';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { space } from '@/theme';
import { enterAccount } from '../actions';
import { describeFailure } from '../describe-failure';
import { useCheckedForm } from '../use-checked-form';
import { EmailField, PasswordField } from './fields';
import { ForgotPassword } from './forgot-password';
import { OtherProgressSheet } from './other-progress-sheet';

const WAYS = ['sign-in', 'sign-up'] as const;
const SCHEMAS = { 'sign-in': signInSchema, 'sign-up': signUpSchema };

export function SignInForm({ knownEmail = '' }: { knownEmail?: string }) {
  const { t } = useTranslation();
  const [way, setWay] = useState<(typeof WAYS)[number]>('sign-in');
  const [hasForgotten, setHasForgotten] = useState(false);
  const form = useCheckedForm({ email: knownEmail, password: '' }, SCHEMAS[way], (body) => enterAccount(way, body));
  const passwordField = useRef<TextInput>(null);

  if (hasForgotten) {
    return (
      <View style={styles.form}>
        <ForgotPassword knownEmail={form.typed.email} />
        <RaisedButton kind="plain" label={t('account.forgot.back')} onPress={() => setHasForgotten(false)} />
      </View>
    );
  }
  return (
    <View style={styles.form}>
      <ChoicePills
        label={t('account.form.way')}
        choices={WAYS.map((value) => ({ value, label: t(`account.form.choice.${value}`) }))}
        chosen={way}
        onChoose={(chosen) => {
          if (form.isBusy) return;
          setWay(chosen);
          form.startOver();
        }}
      />
      <EmailField
        {...form.field('email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <PasswordField
        ref={passwordField}
        label={t('account.form.password')}
        isNew={way === 'sign-up'}
        {...form.field('password')}
        onSubmitEditing={form.submit}
      />
      {form.failure && <ErrorText>{describeFailure(t, form.failure)}</ErrorText>}
      <RaisedButton label={t(`account.form.submit.${way}`)} busy={form.isBusy} onPress={form.submit} />
      {way === 'sign-in' && (
        <RaisedButton kind="plain" label={t('account.forgot.title')} onPress={() => setHasForgotten(true)} />
      )}
      {form.result && <OtherProgressSheet held={form.result} onClose={form.startOver} />}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
