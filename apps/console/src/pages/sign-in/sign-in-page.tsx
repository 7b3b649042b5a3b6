import { Alert, Box, Flex, SegmentedControl, Stack, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import windFarmUrl from '../../assets/wind-farm.svg';
import { Brand } from '../../components/brand';
import { LOCALE_OPTIONS } from '../../i18n/use-locale';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

export function SignInPage({ hasSessionEnded }: { hasSessionEnded?: boolean }): ReactNode {
  const { t, i18n } = useTranslation();
  const [email, setEmail] = useState<string | null>(null);
  return (
    <Flex component="main" mih="100dvh" direction={{ base: 'column', sm: 'row' }}>
      <title>{`${t('signIn.title')} · ${t('navigation.productName')}`}</title>
      <Stack w={{ sm: '46%' }} maw={{ sm: 760 }} justify="space-between" bg="var(--app-navy)" c="dark.0">
        <Stack p={{ base: 'md', sm: 48 }} gap={40}>
          <Brand />
          <Text visibleFrom="sm" fz={30} fw={600} lh={1.25} maw={500}>
            {t('signIn.tagline')}
          </Text>
        </Stack>
        <Box component="img" visibleFrom="sm" src={windFarmUrl} alt="" />
      </Stack>
      <Stack flex={1} p="lg" bg="var(--mantine-color-body)">
        <SegmentedControl
          ml="auto"
          aria-label={t('navigation.language')}
          data={LOCALE_OPTIONS}
          value={i18n.language}
          onChange={(locale) => void i18n.changeLanguage(locale)}
        />
        <Box m="auto" pb={64} w="100%" maw={360}>
          {hasSessionEnded && <Alert mb="lg">{t('signIn.sessionEnded')}</Alert>}
          {email ? (
            <CodeForm email={email} onChangeEmail={() => setEmail(null)} />
          ) : (
            <EmailForm onCodeSent={setEmail} />
          )}
        </Box>
      </Stack>
    </Flex>
  );
}
