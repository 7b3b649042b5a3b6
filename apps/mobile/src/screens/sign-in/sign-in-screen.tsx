import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../state/contexts';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { FormLayout } from '../../ui/form-layout';
import { Input } from '../../ui/input';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const [email, setEmail] = useState('');
  const codeRequest = useMutation({ mutationFn: () => auth.requestCode(email) });
  const signIn = useMutation({ mutationFn: (code: string) => auth.signIn(email, code) });
  return (
    <FormLayout actions={<Button variant="filled" label={t('signIn.continue')} onPress={() => codeRequest.mutate()} />}>
      <Field label={t('signIn.email')}>
        <Input label={t('signIn.email')} value={email} onChangeText={setEmail} />
      </Field>
      {codeRequest.isSuccess && (
        <Input label={t('signIn.code')} onChangeText={(code) => code.length === 6 && signIn.mutate(code)} />
      )}
    </FormLayout>
  );
}
