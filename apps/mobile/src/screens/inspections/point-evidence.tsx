import { getAnswer } from '@field-reporting/domain/reports/checklist';
import { MAX_COMMENT_LENGTH } from '@field-reporting/domain/reports/inspection-report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AttachmentEditor } from '../../components/attachments/attachment-editor';
import { useAutosave } from '../../components/form/use-autosave';
import type { InspectionEditor } from '../../services/inspections/inspection-editor';
import { Input } from '../../ui/input';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAnswers } from './use-answers';

interface Props {
  editor: InspectionEditor;
  pointId: string;
}

function CommentInput({ editor, pointId }: Props): ReactElement {
  const { t } = useTranslation();
  const comment = useAnswers(editor, (answers) => getAnswer(answers, pointId).comment);
  const autosave = useAutosave(editor.saveAnswers);

  function changeComment(text: string): void {
    editor.updateAnswer(pointId, { comment: text });
    autosave.scheduleSave();
  }

  return (
    <Input
      label={t('labels.field.comment')}
      placeholder={t('inspections.point.commentPlaceholder')}
      value={comment}
      onChangeText={changeComment}
      maxLength={MAX_COMMENT_LENGTH}
      multiline
      style={styles.comment}
    />
  );
}

/** The user's own comment and attachments on a point. */
export function PointEvidence({ editor, pointId }: Props): ReactElement {
  const { t } = useTranslation();
  const attachmentIds = useAnswers(editor, (answers) => getAnswer(answers, pointId).attachmentIds);

  function changeAttachments(newIds: string[]): void {
    editor.updateAnswer(pointId, { attachmentIds: newIds });
    void editor.saveAnswers();
  }

  return (
    <Column gap="sm">
      <Text variant="captionStrong" color="textSecondary">
        {t('labels.field.comment')}
      </Text>
      <CommentInput editor={editor} pointId={pointId} />
      <AttachmentEditor
        reportId={editor.reportId}
        pointId={pointId}
        attachmentIds={attachmentIds}
        onChange={changeAttachments}
        runTask={editor.runAttachmentTask}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ comment: { minHeight: 76 } });
