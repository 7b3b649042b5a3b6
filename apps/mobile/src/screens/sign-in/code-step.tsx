import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../state/contexts';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Input } from '../../ui/input';
import { Row } from '../../ui/layout';
import { SignInLayout } from './sign-in-layout';
import { useSignInErrorText } from './use-sign-in-error-text';

const CODE_LENGTH = 6;

interface Props {
  email: string;
  onChangeEmail: () => void;
  onSignedIn?: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: Props): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const [code, setCode] = useState('');
  const signIn = useMutation({ mutationFn: (enteredCode: string) => auth.signIn(email, enteredCode) });
  const resend = useMutation({ mutationFn: () => auth.requestCode(email) });
  const errorText = useSignInErrorText(signIn.error ?? resend.error);

  function submitCode(enteredCode: string): void {
    if (signIn.isPending) return;
    resend.reset();
    signIn.mutate(enteredCode, { onSuccess: onSignedIn });
  }

  /** Takes the digits alone, so that a whole subject line can be pasted. */
  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits);
  }

  function resendCode(): void {
    setCode('');
    signIn.reset();
    resend.mutate();
  }

  return (
    <SignInLayout
      title={t('signIn.codeTitle')}
      message={t('signIn.codeMessage', { email })}
      submitLabel={t('signIn.title')}
      isBusy={signIn.isPending}
      onSubmit={() => submitCode(code)}
    >
      <Field label={t('signIn.code')} error={errorText}>
        <Input
          label={t('signIn.code')}
          value={code}
          onChangeText={changeText}
          isInvalid={errorText !== undefined}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.code}
        />
      </Field>
      {resend.isSuccess && <Banner tone="success" icon="email-check-outline" title={t('signIn.resent')} />}
      <Row isWrapping style={styles.links}>
        <Button variant="plain" label={t('signIn.resend')} isBusy={resend.isPending} onPress={resendCode} />
        <Button variant="plain" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 28, fontWeight: '600', letterSpacing: 8, textAlign: 'center' },
  links: { justifyContent: 'space-between' },
});
