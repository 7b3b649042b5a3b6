import { useTranslation } from 'react-i18next';
import { findSyncedAt } from '../database/synced/projects';
import { useProject, useSession } from '../state/contexts';
import { useObservable } from '../state/use-observable';
import { useProjectQuery } from '../state/use-project-query';
import type { IconName } from '../ui/icon';

const REASON_ICONS = {
  downloading: 'cloud-download-outline',
  notDownloaded: 'cloud-off-outline',
  accessLost: 'lock-outline',
} as const;

interface Notice {
  icon: IconName;
  title: string;
  message: string;
}

/** Says why the project's plans are not on the phone, in which case an empty list does not mean that none exist. */
export function useMissingDataNotice(): Notice | null {
  const { t } = useTranslation();
  const { isMember } = useProject();
  const syncStatus = useObservable(useSession().sync.status);
  const syncedAt = useProjectQuery(['synced-at'], findSyncedAt);

  function buildNotice(reason: keyof typeof REASON_ICONS): Notice {
    return {
      icon: REASON_ICONS[reason],
      title: t(`projects.missingData.${reason}.title`),
      message: t(`projects.missingData.${reason}.message`),
    };
  }

  if (!isMember) return buildNotice('accessLost');
  if (syncedAt === null) return buildNotice(syncStatus === 'running' ? 'downloading' : 'notDownloaded');
  return null;
}
