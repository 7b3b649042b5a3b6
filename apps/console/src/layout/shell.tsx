import { AppShell, Burger, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import { Brand } from '../components/brand';
import classes from './shell.module.css';
import { Sidebar } from './sidebar';

export function Shell(): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <AppShell
      header={{ height: { base: 56, sm: 0 } }}
      navbar={{ width: 256, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'md', md: 'xl' }}
    >
      <a href="#content" className={classes.skipLink}>
        {t('navigation.skipToContent')}
      </a>
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" px="md">
          <Burger
            opened={isMenuOpen}
            size="sm"
            aria-label={t('navigation.menu')}
            aria-expanded={isMenuOpen}
            onClick={menu.toggle}
          />
          <Brand />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar
        className={classes.sidebar}
        visibleFrom={isMenuOpen ? undefined : 'sm'}
        aria-label={t('navigation.menu')}
      >
        <Sidebar onNavigate={menu.close} />
      </AppShell.Navbar>
      <AppShell.Main id="content">
        <Outlet />
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}
