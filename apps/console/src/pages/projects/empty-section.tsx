import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyList } from '../../components/empty-list';
import { type Section, SECTION_ICONS } from './sections';

export function EmptySection({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyList icon={SECTION_ICONS[section]} title={t(`${section}.emptyTitle`)} hint={t(`${section}.emptyHint`)} />
  );
}
