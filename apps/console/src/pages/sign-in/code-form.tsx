import { TokensRequestSchema } from '@field-reporting/domain/auth';
import { Anchor, Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestSignInCode, signIn } from '../../api/session';
import { ErrorAlert } from '../../components/error-alert';
import { useSubmit } from '../../components/form/use-submit';
import { showSuccess } from '../../components/notify';

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ initialValues: { email, code: '' } });
  const { handleSubmit, isPending, error } = useSubmit({ form, schema: TokensRequestSchema, onSubmit: signIn });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(email),
    onSuccess: () => showSuccess(t('signIn.resent')),
  });
  return (
    <form noValidate onSubmit={handleSubmit}>
      <Title>{t('signIn.codeTitle')}</Title>
      <Stack mt={4}>
        <Text c="dimmed">{t('signIn.codeHint', { email })}</Text>
        <TextInput
          size="md"
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          label={t('signIn.code')}
          {...form.getInputProps('code')}
        />
        <ErrorAlert error={error ?? resend.error} />
        <Button type="submit" size="md" loading={isPending}>
          {t('signIn.title')}
        </Button>
        <Group justify="space-between">
          <Anchor
            component="button"
            type="button"
            size="sm"
            disabled={resend.isPending}
            onClick={() => resend.mutate()}
          >
            {t('signIn.resend')}
          </Anchor>
          <Anchor component="button" type="button" size="sm" onClick={onChangeEmail}>
            {t('signIn.changeEmail')}
          </Anchor>
        </Group>
      </Stack>
    </form>
  );
}
