import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listEntrySnapshots } from '../../database/local/entry-snapshots';
import { discardEntryChanges } from '../../services/follow-up/entries';
import { getEntryTitle } from '../../services/follow-up/entry-inputs';
import { useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';
import { UnfinishedBanner } from '../unfinished-banner';

/** Offers to continue or discard each comment, note or reason that was begun and not submitted. */
export function UnfinishedEntries(): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const snapshots = useProjectQuery(['entry-snapshots'], listEntrySnapshots) ?? [];
  return snapshots.map((input) => (
    <UnfinishedBanner
      key={input.id}
      typeLabel={t(`followUp.type.${input.change.type}`)}
      message={getEntryTitle(input)}
      discardMessage={t('followUp.discardMessage')}
      onContinue={() => navigation.navigate('EntryForm', { input })}
      discardInput={() => discardEntryChanges(session, input.id)}
    />
  ));
}
