import { Image } from 'expo-image';
import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import windFarmImage from '../../../assets/wind-farm.svg';
import { OtherAccountsNotice } from '../../components/upload-queue/other-accounts-notice';
import { isConnectedAtom } from '../../state/atoms';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormLayout } from '../../ui/form-layout';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CORNER_RADIUS } from '../../ui/theme';

interface Props {
  title: string;
  message: string;
  submitLabel: string;
  isBusy: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

export function SignInLayout({ title, message, submitLabel, isBusy, onSubmit, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isConnected = useAtomValue(isConnectedAtom);
  return (
    <FormLayout
      actions={
        <Button variant="filled" label={submitLabel} isBusy={isBusy} onPress={onSubmit} style={{ flexGrow: 1 }} />
      }
    >
      <Image source={windFarmImage} accessible={false} style={{ aspectRatio: 2.5, borderRadius: CORNER_RADIUS }} />
      <Column gap="sm">
        <Text variant="strong" color="primary">
          {t('common.appName')}
        </Text>
        <Text role="heading" variant="screen">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
      {!isConnected && <Banner tone="warning" icon="cloud-off-outline" title={t('signIn.connectionNeeded')} />}
      {children}
      <OtherAccountsNotice />
    </FormLayout>
  );
}
