import { CodeRequestSchema } from '@field-reporting/domain/auth';
import { Button, Stack, Text, TextInput, Title } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestSignInCode } from '../../api/session';
import { ErrorAlert } from '../../components/error-alert';
import { useSubmit } from '../../components/form/use-submit';

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ initialValues: { email: '' } });
  const { handleSubmit, isPending, error } = useSubmit({
    form,
    schema: CodeRequestSchema,
    onSubmit: async ({ email }) => {
      await requestSignInCode(email);
      onCodeSent(email);
    },
  });
  return (
    <form noValidate onSubmit={handleSubmit}>
      <Title>{t('signIn.title')}</Title>
      <Stack mt={4}>
        <Text c="dimmed">{t('signIn.emailHint')}</Text>
        <TextInput
          type="email"
          size="md"
          autoFocus
          autoComplete="email"
          label={t('signIn.email')}
          {...form.getInputProps('email')}
        />
        <ErrorAlert error={error} />
        <Button type="submit" size="md" loading={isPending}>
          {t('signIn.continue')}
        </Button>
      </Stack>
    </form>
  );
}
