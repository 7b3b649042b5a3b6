import { CodeRequestSchema } from '@field-reporting/domain/auth';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { useServices } from '../../state/contexts';
import { Field } from '../../ui/field';
import { Input } from '../../ui/input';
import { SignInLayout } from './sign-in-layout';
import { useSignInErrorText } from './use-sign-in-error-text';

interface Props {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: Props): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const form = useForm({
    defaultValues: { email: initialEmail },
    resolver: valibotResolver(CodeRequestSchema, { lang: useLocale() }),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });
  const codeRequest = useMutation({
    mutationFn: (email: string) => auth.requestCode(email),
    onSuccess: (_response, email) => onCodeSent(email),
  });
  const requestErrorText = useSignInErrorText(codeRequest.error);
  const errorText = fieldState.error?.message ?? requestErrorText;

  function requestCode(): void {
    void form.handleSubmit(({ email }) => codeRequest.mutate(email))();
  }

  return (
    <SignInLayout
      title={t('signIn.title')}
      message={t('signIn.emailMessage')}
      submitLabel={t('signIn.continue')}
      isBusy={codeRequest.isPending}
      onSubmit={requestCode}
    >
      <Field label={t('signIn.email')} error={errorText}>
        <Input
          label={t('signIn.email')}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={requestCode}
          isInvalid={errorText !== undefined}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
        />
      </Field>
    </SignInLayout>
  );
}
