import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { projectQueueAtom } from '../../state/atoms';
import { useAdapters } from '../../state/contexts';
import { Button } from '../../ui/button';
import { ScrollScreen } from '../../ui/layout';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createUuid } = useAdapters();
  const unsentCount = useAtomValue(projectQueueAtom).length;
  return (
    <ScrollScreen>
      {unsentCount > 0 && (
        <Button
          icon="cloud-upload-outline"
          label={t('home.unsent', { count: unsentCount })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Uploads' })}
        />
      )}
      <Button
        variant="filled"
        icon="alert-outline"
        label={t('home.reportEvent')}
        onPress={() => navigation.navigate('EventForm', { reportId: createUuid() })}
      />
    </ScrollScreen>
  );
}
