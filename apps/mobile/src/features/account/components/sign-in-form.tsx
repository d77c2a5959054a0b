import { PASSWORD_LENGTH } from '@mandarin/study/sync';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '@/components/app-text';
import { ChoicePills } from '@/components/choice-pills';
import { ErrorText } from '@/components/error-text';
import { Icon } from '@/components/icon';
import { RaisedButton } from '@/components/raised-button';
import { Tappable } from '@/components/tappable';
import { TextField } from '@/components/text-field';
import { layout, space } from '@/theme';
import { describeFailure } from '../describe-failure';
import { useSignInForm } from '../use-sign-in-form';
import { ReplaceProgressSheet } from './replace-progress-sheet';

const WAYS = ['sign-in', 'sign-up'] as const;

export function SignInForm({ knownEmail = '' }: { knownEmail?: string }) {
  const { t } = useTranslation();
  const form = useSignInForm(knownEmail);
  const [showsPassword, setShowsPassword] = useState(false);
  const passwordField = useRef<TextInput>(null);
  const isNew = form.way === 'sign-up';

  return (
    <View style={styles.form}>
      <ChoicePills
        label={t('account.form.way')}
        choices={WAYS.map((value) => ({ value, label: t(`account.form.choice.${value}`) }))}
        chosen={form.way}
        onChoose={form.chooseWay}
      />
      <TextField
        label={t('account.form.email')}
        value={form.typed.email}
        error={form.isRefused('email') ? t('account.form.badEmail') : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(email) => form.type({ email })}
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <View>
        <TextField
          ref={passwordField}
          label={t('account.form.password')}
          value={form.typed.password}
          hint={isNew ? t('account.form.passwordHint', PASSWORD_LENGTH) : undefined}
          error={form.isRefused('password') ? t(`account.form.badPassword.${form.way}`, PASSWORD_LENGTH) : null}
          secureTextEntry={!showsPassword}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={(password) => form.type({ password })}
          onSubmitEditing={form.submit}
        />
        <Tappable onPress={() => setShowsPassword(!showsPassword)} style={styles.reveal}>
          <Icon name={showsPassword ? 'eye-off-outline' : 'eye-outline'} color="softText" />
          <AppText variant="smallStrong" color="softText">
            {t(showsPassword ? 'account.form.hidePassword' : 'account.form.showPassword')}
          </AppText>
        </Tappable>
      </View>
      {form.failure && <ErrorText>{describeFailure(t, form.failure)}</ErrorText>}
      <RaisedButton label={t(`account.form.submit.${form.way}`)} busy={form.isBusy} onPress={form.submit} />
      {form.held && <ReplaceProgressSheet held={form.held} onClose={form.declineHeld} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  reveal: {
    minHeight: layout.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: -space.sm,
  },
});
