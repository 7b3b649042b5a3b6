import { hasPermission } from '@field-reporting/domain/permissions';
import { hasInput, isPointPending } from '@field-reporting/domain/reports/checklist';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { EditorChecklist, InspectionEditor } from '../../services/inspections/inspection-editor';
import { useAdapters, useProject } from '../../state/contexts';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { SPACING, TOUCH_SIZE } from '../../ui/theme';
import { CompleteBar } from './complete-bar';
import { InspectionHeading } from './inspection-heading';
import { InspectionProgress } from './inspection-progress';
import { PointCard } from './point-card';
import { useAnswers } from './use-answers';
import { usePointScroller } from './use-point-scroller';

interface Props {
  editor: InspectionEditor;
  checklist: EditorChecklist;
}

function CardSeparator(): ReactElement {
  return <Column style={styles.separator} />;
}

/** Each card follows its own answer, so an answer does not render this component or its list. */
export function InspectionChecklist({ editor, checklist }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { role } = useProject();
  const { createUuid } = useAdapters();
  const interruptedIndex = checklist.points.findIndex(({ id }) => id === editor.interruptedPointId);
  const { listRef, listProps, startIndex, showAllPoints, jumpToPoint, revealPoint } = usePointScroller(
    Math.max(interruptedIndex, 0),
  );
  const [wasBlocked, setWasBlocked] = useState(false);
  const [isAddingOwnResults, setIsAddingOwnResults] = useState(false);
  const [actionBarHeight, setActionBarHeight] = useState(0);

  const { points, ncrDraftIdByPoint } = checklist;
  const isCompleted = points.every(({ findings }) => findings.length > 0);
  const isReadOnly = useAnswers(
    editor,
    (answers) => isCompleted && !isAddingOwnResults && !Object.values(answers).some(hasInput),
  );

  const openNcrForm = useCallback(
    (inspectionPointId: string, ncrDraftId: string | undefined) => {
      // The form reads the point's comment from the draft. The focus check ignores a double tap.
      void editor.saveAnswers().then(() => {
        if (navigation.isFocused())
          navigation.navigate('NcrForm', { reportId: ncrDraftId ?? createUuid(), inspectionPointId });
      });
    },
    [createUuid, editor, navigation],
  );

  function showFirstPendingPoint(): void {
    const pointIndex = points.findIndex((point) => isPointPending(point, editor.answers.getValue()));
    if (pointIndex >= 0) jumpToPoint(pointIndex);
  }

  function handleBlocked(): void {
    setWasBlocked(true);
    showFirstPendingPoint();
  }

  return (
    <>
      <InspectionProgress editor={editor} points={points} onShowPending={showFirstPendingPoint} />
      <FlatList
        key={startIndex}
        ref={listRef}
        {...listProps}
        testID="point-list"
        data={points.slice(startIndex)}
        renderItem={({ item, index }) => (
          <PointCard
            editor={editor}
            point={item}
            index={startIndex + index}
            isReadOnly={isReadOnly}
            shouldHighlightPending={wasBlocked}
            ncrDraftId={ncrDraftIdByPoint[item.id]}
            onRaiseNcr={hasPermission(role, 'submitNcrs') ? openNcrForm : null}
            onExpand={revealPoint}
          />
        )}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          startIndex > 0 ? (
            <Button
              icon="chevron-double-up"
              label={t('inspections.showEarlier', { count: startIndex })}
              onPress={showAllPoints}
            />
          ) : (
            <InspectionHeading
              draftId={editor.reportId}
              checklist={checklist}
              isReadOnly={isReadOnly}
              onAddOwnResults={() => setIsAddingOwnResults(true)}
            />
          )
        }
        ListHeaderComponentStyle={styles.heading}
        contentContainerStyle={[styles.content, isReadOnly && { paddingBottom: insets.bottom + SPACING.lg }]}
        renderScrollComponent={(scrollViewProps) => (
          <KeyboardAwareScrollView {...scrollViewProps} bottomOffset={actionBarHeight + TOUCH_SIZE} />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Android takes the focus from a text input whose card is clipped.
        removeClippedSubviews={false}
        windowSize={9}
      />
      {!isReadOnly && (
        <CompleteBar
          editor={editor}
          points={points}
          wasBlocked={wasBlocked}
          onBlocked={handleBlocked}
          onHeightChange={setActionBarHeight}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  heading: { paddingBottom: SPACING.lg },
  separator: { height: SPACING.md },
});
