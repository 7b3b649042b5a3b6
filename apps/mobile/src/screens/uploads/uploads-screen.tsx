import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { OtherAccountsNotice } from '../../components/upload-queue/other-accounts-notice';
import { projectQueueAtom, unsentItemsAtom } from '../../state/atoms';
import { useSession } from '../../state/contexts';
import { useActionRunner } from '../../state/use-action-runner';
import { useObservable } from '../../state/use-observable';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Card, Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { QueueItemCard } from './queue-item-card';

export function UploadsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const needsSignIn = useObservable(session.needsSignIn);
  const runAction = useActionRunner();
  const items = useAtomValue(projectQueueAtom);
  const otherProjectsCount = useAtomValue(unsentItemsAtom).length - items.length;

  const sections = [
    {
      key: 'pending',
      title: t('uploads.pending'),
      emptyText: t('uploads.nonePending'),
      data: items.filter((item) => item.state !== 'failed'),
    },
    {
      key: 'failed',
      title: t('uploads.failed'),
      emptyText: t('uploads.noneFailed'),
      data: items.filter((item) => item.state === 'failed'),
    },
  ];

  const header = (
    <Column gap="lg">
      <Row isWrapping style={styles.titleRow}>
        <Text role="heading" variant="screen">
          {t('common.tabs.Uploads')}
        </Text>
        {items.length > 0 && !needsSignIn && (
          <Button
            icon="refresh"
            label={t('uploads.retryAll')}
            onPress={() => runAction(() => session.uploadQueue.retryItems(items.map(({ id }) => id)))}
          />
        )}
      </Row>
      <OtherAccountsNotice />
      {otherProjectsCount > 0 && (
        <Card isPadded={false}>
          <ListRow
            icon="swap-horizontal"
            title={t('uploads.otherProjects', { count: otherProjectsCount })}
            onPress={() => navigation.navigate('ProjectPicker')}
          />
        </Card>
      )}
    </Column>
  );

  return (
    <SectionList
      sections={items.length > 0 ? sections : []}
      renderItem={({ item }) => <QueueItemCard item={item} />}
      renderSectionHeader={({ section }) => (
        <Text
          role="heading"
          variant="section"
          style={styles.sectionHeader}
        >{`${section.title} (${section.data.length})`}</Text>
      )}
      renderSectionFooter={({ section }) =>
        section.data.length === 0 ? <Text color="textSecondary">{section.emptyText}</Text> : null
      }
      ItemSeparatorComponent={() => <Column style={styles.separator} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="cloud-check-outline" title={t('uploads.emptyTitle')} message={t('uploads.emptyMessage')} />
      }
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  titleRow: { justifyContent: 'space-between' },
  sectionHeader: { paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
});
