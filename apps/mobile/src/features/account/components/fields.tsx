import { PASSWORD_LENGTH, RESET_CODE } from '@mandarin/study/sync';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { TextField } from '@/components/text-field';
import { layout, space } from '@/theme';

type FieldProps = Omit<ComponentProps<typeof TextField>, 'label'> & { isRefused: boolean };

export function EmailField({ isRefused, ...rest }: FieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.form.email')}
      error={isRefused ? t('account.form.badEmail') : null}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...rest}
    />
  );
}

export function CodeField({ isRefused, ...rest }: FieldProps) {
  const { t } = useTranslation();
  const error = isRefused ? t('account.forgot.badCode', RESET_CODE) : null;
  return (
    <TextField
      label={t('account.forgot.code')}
      error={error}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...rest}
    />
  );
}

export function PasswordField({ label, isNew, isRefused, ...rest }: FieldProps & { label: string; isNew: boolean }) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const error = t(isNew ? 'account.form.badNewPassword' : 'account.form.noPassword', PASSWORD_LENGTH);
  return (
    <View>
      <TextField
        label={label}
        hint={isNew ? t('account.form.passwordHint', PASSWORD_LENGTH) : undefined}
        error={isRefused ? error : null}
        secureTextEntry={!isShown}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        {...rest}
      />
      <Tappable onPress={() => setIsShown(!isShown)} style={styles.reveal}>
        <Icon name={isShown ? 'eye-off-outline' : 'eye-outline'} color="softText" />
        <AppText variant="smallStrong" color="softText">
          {t(isShown ? 'account.form.hidePassword' : 'account.form.showPassword')}
        </AppText>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  reveal: {
    minHeight: layout.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: -space.sm,
  },
});
