import { type MantineColorScheme, Menu, useMantineColorScheme } from '@mantine/core';
import { IconLogout } from '@tabler/icons-react';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { sendRequest } from '../api/client';
import { signOut } from '../api/session';
import { useViewer } from '../api/viewer';
import { describeError } from '../components/error-alert';
import { showFailure } from '../components/notify';
import { LOCALE_OPTIONS } from '../i18n/use-locale';
import { SidebarMenu } from './sidebar-menu';

const COLOR_SCHEMES = ['auto', 'light', 'dark'] as const;

export function UserMenu(): ReactNode {
  const { t, i18n } = useTranslation();
  const { user } = useViewer();
  const navigate = useNavigate();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const onError = (error: Error): void => showFailure(describeError(error, t));
  const signOutMutation = useMutation({ mutationFn: signOut, onSuccess: () => navigate('/'), onError });
  const localeMutation = useMutation({
    mutationFn: async (locale: string) => {
      await i18n.changeLanguage(locale);
      // The account's locale is the language of its mail.
      await sendRequest('PATCH', '/me', { locale });
    },
    onError,
  });

  return (
    <SidebarMenu title={user.displayName} caption={user.email}>
      <Menu.Label>{t('navigation.language')}</Menu.Label>
      <Menu.RadioGroup value={i18n.language} onChange={(locale) => localeMutation.mutate(locale)}>
        {LOCALE_OPTIONS.map(({ value, label }) => (
          <Menu.RadioItem key={value} value={value} lang={value}>
            {label}
          </Menu.RadioItem>
        ))}
      </Menu.RadioGroup>
      <Menu.Divider />
      <Menu.Label>{t('navigation.theme')}</Menu.Label>
      <Menu.RadioGroup value={colorScheme} onChange={(scheme) => setColorScheme(scheme as MantineColorScheme)}>
        {COLOR_SCHEMES.map((scheme) => (
          <Menu.RadioItem key={scheme} value={scheme}>
            {t(`navigation.themes.${scheme}`)}
          </Menu.RadioItem>
        ))}
      </Menu.RadioGroup>
      <Menu.Divider />
      <Menu.Item leftSection={<IconLogout size={16} />} onClick={() => signOutMutation.mutate()}>
        {t('navigation.signOut')}
      </Menu.Item>
    </SidebarMenu>
  );
}
