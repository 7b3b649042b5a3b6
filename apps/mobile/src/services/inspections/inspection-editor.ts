import {
  type Answers,
  canAnswerPoint,
  type ChecklistPoint,
  getAnswer,
  hasInput,
  indexAnswers,
  isPointPending,
} from '@field-reporting/domain/reports/checklist';
import type { PointAnswer } from '@field-reporting/domain/reports/inspection-report';
import { findSnapshot, listSnapshots } from '../../database/local/form-snapshots';
import { listUnsyncedInspectionReports } from '../../database/local/local-inspection-work';
import { findLocalReport } from '../../database/local/local-reports';
import { findOpenPickerTarget } from '../../database/local/open-pickers';
import { findQueueItem } from '../../database/local/queue-items';
import type { LocalProject } from '../../database/synced/projects';
import type { Database, ReportInput } from '../../database/user-database';
import { createFormTasks } from '../concurrency/form-tasks';
import { createSerialRunner } from '../concurrency/serial-runner';
import { createObservable, type Observable } from '../observable';
import { deleteReport, saveDraft, saveSnapshot, submitReport } from '../reports/drafts';
import type { UserSession } from '../user-session';
import { type Checklist, loadChecklists, loadLocalWork } from './checklists';

/** A checklist without its draft, whose answers the editor holds. A saved answer therefore leaves it unchanged. */
export type EditorChecklist = Omit<Checklist, 'draft'>;

/**
 * Only `queued` submits the report. `pending`: a point has no result. `unanswered`: other inspectors answered every
 * point, and the user none. `attachmentFailed`: a file that was still being added could not be attached.
 */
type CompletionOutcome = 'queued' | 'pending' | 'unanswered' | 'attachmentFailed';

/** One user's draft of one inspection. Answers are held in memory, and each save writes all of them, so a failed save loses none. */
export interface InspectionEditor {
  reportId: string;
  /** The point, perhaps of another inspection, whose photo picker was open when Android ended the app. */
  interruptedPointId: string | null;
  answers: Observable<Answers>;
  hasSaveFailed: Observable<boolean>;
  attachmentTaskCount: Observable<number>;
  loadChecklist: () => Promise<EditorChecklist | null>;
  /** Changes the answer in memory. Call `saveAnswers` to store it. */
  updateAnswer: (pointId: string, changes: Partial<Omit<PointAnswer, 'id'>>) => void;
  /** Never rejects: the outcome is in `hasSaveFailed`. */
  saveAnswers: () => Promise<void>;
  runAttachmentTask: (runTask: () => Promise<void>) => Promise<void>;
  /** Resolves to whether every running attachment task succeeded. */
  waitForAttachments: () => Promise<boolean>;
  completeInspection: (points: ChecklistPoint[]) => Promise<CompletionOutcome>;
}

type Project = Pick<LocalProject, 'id' | 'timezone'>;

interface StoredDraft {
  reportId: string;
  inspectionId: string;
  replacesReportId: string | null;
  storedAnswers: PointAnswer[];
  interruptedPointId: string | null;
}

function createInspectionEditor(
  session: UserSession,
  { id: projectId, timezone }: Project,
  { reportId, inspectionId, replacesReportId, storedAnswers, interruptedPointId }: StoredDraft,
): InspectionEditor {
  const answers = createObservable(indexAnswers(storedAnswers));
  const hasSaveFailed = createObservable(false);
  const attachmentTaskCount = createObservable(0);
  const { trackTask, waitForTasks: waitForAttachments } = createFormTasks();
  let hasUnsavedChanges = false;
  let isSubmitted = false;
  // The screen reloads the checklist after each write, so a save need not read it again.
  let loadedChecklist: EditorChecklist | undefined;

  async function loadChecklist(): Promise<EditorChecklist | null> {
    const localWork = await loadLocalWork(session, projectId);
    const reports = localWork.reports.filter(({ id, queueState }) => id === reportId || queueState !== null);
    const [checklist] = await loadChecklists(session, projectId, [inspectionId], { ...localWork, reports });
    if (!checklist) return null;
    const { draft, ...editorChecklist } = checklist;
    loadedChecklist = editorChecklist;
    return editorChecklist;
  }

  function buildInput(points: PointAnswer[]): ReportInput {
    const attachmentIds = points.flatMap((point) => point.attachmentIds);
    return {
      id: reportId,
      projectId,
      type: 'inspection',
      content: { inspectionId, points },
      attachmentIds,
      replacesReportId,
    };
  }

  /** Includes the pending points, so that the draft can be finished after its plan has left the phone. */
  async function listDraftAnswers(): Promise<PointAnswer[]> {
    const points = (loadedChecklist ?? (await loadChecklist()))?.points ?? [];
    const currentAnswers = answers.getValue();
    const pointIds = [
      ...points.filter((point) => canAnswerPoint(point, currentAnswers, session.user.id)),
      ...Object.values(currentAnswers).filter(hasInput),
    ].map(({ id }) => id);
    return [...new Set(pointIds)].map((pointId) => getAnswer(currentAnswers, pointId));
  }

  async function writeAnswers(): Promise<void> {
    const isAttaching = attachmentTaskCount.getValue() > 0;
    const input = buildInput(await listDraftAnswers());
    // Saving a draft deletes the attachments that it does not name, which would include one being added.
    if (isAttaching) await saveSnapshot(session, input);
    else if (Object.values(answers.getValue()).some(hasInput)) await saveDraft(session, input, timezone);
    else await deleteReport(session, reportId);
  }

  const saveAnswers = createSerialRunner(async () => {
    if (!hasUnsavedChanges || isSubmitted) return;
    hasUnsavedChanges = false;
    try {
      await writeAnswers();
      hasSaveFailed.setValue(false);
    } catch (error) {
      hasUnsavedChanges = true;
      hasSaveFailed.setValue(true);
      session.adapters.logError(error);
    }
  });

  function updateAnswer(pointId: string, changes: Partial<PointAnswer>): void {
    if (isSubmitted) return;
    hasUnsavedChanges = true;
    answers.setValue({ ...answers.getValue(), [pointId]: { ...getAnswer(answers.getValue(), pointId), ...changes } });
  }

  /** The count decides whether a save writes a snapshot or a draft. */
  function changeTaskCountAndSave(difference: number): Promise<void> {
    attachmentTaskCount.setValue(attachmentTaskCount.getValue() + difference);
    hasUnsavedChanges = true;
    return saveAnswers();
  }

  function runAttachmentTask(runTask: () => Promise<void>): Promise<void> {
    const task = changeTaskCountAndSave(1)
      .then(runTask)
      .finally(() => changeTaskCountAndSave(-1));
    return trackTask(task);
  }

  async function completeInspection(points: ChecklistPoint[]): Promise<CompletionOutcome> {
    if (!(await waitForAttachments())) return 'attachmentFailed';
    await saveAnswers();
    const ownAnswers = (await listDraftAnswers()).filter(hasInput);
    if (points.some((point) => isPointPending(point, answers.getValue()))) return 'pending';
    if (ownAnswers.length === 0) return 'unanswered';

    isSubmitted = true;
    try {
      await submitReport(session, buildInput(ownAnswers), timezone);
    } catch (error) {
      isSubmitted = false;
      throw error;
    }
    hasSaveFailed.setValue(false);
    return 'queued';
  }

  return {
    reportId,
    interruptedPointId,
    answers,
    hasSaveFailed,
    attachmentTaskCount,
    loadChecklist,
    updateAnswer,
    saveAnswers,
    runAttachmentTask,
    waitForAttachments,
    completeInspection,
  };
}

async function findDraftId(database: Database, projectId: string, inspectionId: string): Promise<string | undefined> {
  const snapshots = (await listSnapshots(database, projectId)).filter((snapshot) => snapshot.type === 'inspection');
  const drafts = (await listUnsyncedInspectionReports(database, projectId)).filter(({ queueState }) => !queueState);
  return [...snapshots, ...drafts].find(({ content }) => content.inspectionId === inspectionId)?.id;
}

/**
 * Continues the draft of `inspectionId` or the one with `reportId`, and otherwise starts one. If `reportId` is
 * already submitted, answers to points added since go into a new report. Returns null when no inspection is found.
 */
export async function openInspectionEditor(
  session: UserSession,
  project: Project,
  { reportId: requestedId, inspectionId }: { reportId: string; inspectionId?: string },
): Promise<InspectionEditor | null> {
  const { database, adapters } = session;
  const reportId = (inspectionId && (await findDraftId(database, project.id, inspectionId))) ?? requestedId;
  const stored = (await findSnapshot(database, reportId)) ?? (await findLocalReport(database, reportId));
  const interruptedPointId = await findOpenPickerTarget(database);
  const emptyDraft = { reportId, replacesReportId: null, storedAnswers: [], interruptedPointId };
  if (stored?.type !== 'inspection')
    return inspectionId ? createInspectionEditor(session, project, { ...emptyDraft, inspectionId }) : null;

  const draft = (await findQueueItem(database, reportId))
    ? { ...emptyDraft, reportId: adapters.createUuid() }
    : { ...emptyDraft, replacesReportId: stored.replacesReportId, storedAnswers: stored.content.points };
  return createInspectionEditor(session, project, { ...draft, inspectionId: stored.content.inspectionId });
}
