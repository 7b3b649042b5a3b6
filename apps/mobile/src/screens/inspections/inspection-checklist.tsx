import { hasPermission } from '@field-reporting/domain/permissions';
import { type ChecklistPoint, hasInput, isPointPending } from '@field-reporting/domain/reports/checklist';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { EditorChecklist, InspectionEditor } from '../../services/inspections/inspection-editor';
import { useAdapters, useProject } from '../../state/contexts';
import { Column } from '../../ui/layout';
import { SPACING, TOUCH_SIZE } from '../../ui/theme';
import { CompleteBar } from './complete-bar';
import { InspectionHeading } from './inspection-heading';
import { InspectionProgress } from './inspection-progress';
import { PointCard } from './point-card';
import { useAnswers } from './use-answers';
import { useIndexScroller } from './use-index-scroller';

interface Props {
  editor: InspectionEditor;
  checklist: EditorChecklist;
}

function CardSeparator(): ReactElement {
  return <Column style={styles.separator} />;
}

/** Each card follows its own answer, so an answer does not render this component or its list. */
export function InspectionChecklist({ editor, checklist }: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { role } = useProject();
  const { createUuid } = useAdapters();
  const { listRef, listProps, scrollToIndex, revealIndex } = useIndexScroller<ChecklistPoint>();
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
    scrollToIndex(points.findIndex((point) => isPointPending(point, editor.answers.getValue())));
  }

  function handleBlocked(): void {
    setWasBlocked(true);
    showFirstPendingPoint();
  }

  return (
    <>
      <InspectionProgress editor={editor} points={points} onShowPending={showFirstPendingPoint} />
      <FlatList
        ref={listRef}
        {...listProps}
        testID="point-list"
        data={points}
        renderItem={({ item, index }) => (
          <PointCard
            editor={editor}
            point={item}
            index={index}
            isReadOnly={isReadOnly}
            shouldHighlightPending={wasBlocked}
            ncrDraftId={ncrDraftIdByPoint[item.id]}
            onRaiseNcr={hasPermission(role, 'submitNcrs') ? openNcrForm : null}
            onExpand={revealIndex}
          />
        )}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <InspectionHeading
            checklist={checklist}
            isReadOnly={isReadOnly}
            onAddOwnResults={() => setIsAddingOwnResults(true)}
          />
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
