import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { projectQueueAtom, unsentItemsAtom } from '../../state/atoms';
import { Chip, type ChipProps } from '../../ui/chip';
import { Touchable } from '../../ui/touchable';

export function UploadBadge(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useAtomValue(projectQueueAtom);
  const totalCount = useAtomValue(unsentItemsAtom).length;

  function describeQueue(): ChipProps {
    const failedCount = items.filter((item) => item.state === 'failed').length;
    const queuedCount = items.length - failedCount;
    if (failedCount > 0) {
      const failedText = t('home.failed', { count: failedCount });
      const label = queuedCount > 0 ? `${t('home.queued', { count: queuedCount })}, ${failedText}` : failedText;
      return { tone: 'danger', icon: 'alert-circle', label };
    }
    if (queuedCount > 0)
      return { tone: 'warning', icon: 'cloud-upload-outline', label: t('home.unsent', { count: queuedCount }) };
    if (totalCount > 0)
      return {
        tone: 'textSecondary',
        icon: 'cloud-upload-outline',
        label: t('uploads.otherProjects', { count: totalCount }),
      };
    return { tone: 'success', icon: 'cloud-check-outline', label: t('home.allSent') };
  }

  const badge = describeQueue();
  return (
    <Touchable
      label={badge.label}
      onPress={() => navigation.navigate('Tabs', { screen: 'Uploads' })}
      style={{ maxWidth: '100%' }}
    >
      <Chip {...badge} />
    </Touchable>
  );
}
