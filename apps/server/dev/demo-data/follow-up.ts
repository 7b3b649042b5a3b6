import { createHash, randomUUID } from 'node:crypto';
import path from 'node:path';
import { Readable } from 'node:stream';
import type { FollowUpChange } from '@field-reporting/domain/follow-up/change';
import type { Role } from '@field-reporting/domain/permissions';
import type { SubmittedAttachment } from '@field-reporting/domain/reports/submission';
import { addDays } from '@field-reporting/domain/time';
import sharp from 'sharp';
import { declareUpload } from '../../src/modules/attachments/declare-upload';
import { receiveUpload } from '../../src/modules/attachments/receive-upload';
import { recordEntry } from '../../src/modules/follow-up/record-entry';
import { findStoredReport } from '../../src/modules/reports/report-repository';
import { submitReport } from '../../src/modules/reports/submit-report';
import { createDemoId, pickForDate } from './demo-values';
import { type DemoDay, getPastTimestamp, seedWorkLog } from './reports';

async function uploadHatchPhoto({ dependencies, project }: DemoDay, reportId: string): Promise<SubmittedAttachment> {
  const bytes = await sharp(path.join(import.meta.dirname, 'hatch.svg'))
    .jpeg()
    .toBuffer();
  const upload = await declareUpload(dependencies.database, project.getMember('technician'), {
    projectId: project.id,
    reportId,
    attachmentId: randomUUID(),
    mime: 'image/jpeg',
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  });
  await receiveUpload(dependencies, upload, 0, Readable.from(bytes));
  return { id: upload.id, key: upload.key, kind: 'photo', fileName: 'hatch.jpg' };
}

async function submitAccident(day: DemoDay, id: string): Promise<void> {
  const { dependencies, project, date } = day;
  await submitReport(dependencies, project.getMember('technician'), {
    id,
    type: 'qhsse_event',
    revision: 1,
    submittedAt: getPastTimestamp(day, '11:40'),
    content: {
      type: 'accident',
      occurredAt: getPastTimestamp(day, '11:15'),
      locationId: pickForDate(project.turbineIds, date),
      severity: 4,
      description: "The yaw deck hatch fell shut on a technician's left hand as they climbed through.",
      immediateAction: 'First aid given, and the technician taken ashore. Hatch tied open and tagged.',
      personsInvolved: 2,
      injury: true,
    },
    attachments: [await uploadHatchPhoto(day, id)],
    replacesReportId: null,
  });
}

/** Records a change on the morning after `day`, and returns its entry's id. */
async function recordChange(day: DemoDay, role: Role, reportId: string, change: FollowUpChange): Promise<string> {
  const submittedAt = getPastTimestamp({ ...day, date: addDays(day.date, 1) }, '09:30');
  const submission = { reportId, submittedAt, change, attachments: [] };
  const { id } = await recordEntry(day.dependencies, day.project.getMember(role), randomUUID(), submission);
  return id;
}

/** Leaves one action for the technician to do, and one for the adviser to verify. */
async function investigateAccident(day: DemoDay, reportId: string): Promise<void> {
  const { project, date } = day;
  await recordChange(day, 'qhsse', reportId, {
    type: 'classify_injuries',
    injuries: [{ personName: 'Demo technician 3', injuryClass: 'restricted_work_day' }],
  });
  await recordChange(day, 'qhsse', reportId, {
    type: 'set_root_cause',
    rootCause: "The hatch's gas strut had corroded through. The struts are not on any service checklist.",
  });
  await recordChange(day, 'qhsse', reportId, {
    type: 'assign_action',
    description: 'Replace the gas strut of the yaw deck hatch, and test its latch.',
    ownerId: project.getMember('technician').userId,
    dueDate: addDays(date, 7),
  });
  const actionId = await recordChange(day, 'qhsse', reportId, {
    type: 'assign_action',
    description: 'Brief every team on latching hatches before climbing through.',
    ownerId: project.getMember('supervisor').userId,
    dueDate: addDays(date, 3),
  });
  await recordChange(day, 'supervisor', reportId, {
    type: 'complete_action',
    actionId,
    note: "Covered in this morning's toolbox talks.",
  });
  await recordChange(day, 'technician', reportId, { type: 'comment', text: 'The new strut arrives this week.' });
}

/** Adds an accident under investigation and a returned work log, once. */
export async function seedFollowUp(day: DemoDay): Promise<void> {
  const accidentId = createDemoId(day.project.id, 'accident');
  if (await findStoredReport(day.dependencies.database, accidentId)) return;

  await submitAccident(day, accidentId);
  await investigateAccident(day, accidentId);
  await recordChange(day, 'supervisor', await seedWorkLog(day), {
    type: 'return',
    revision: 1,
    reason: 'The team left the turbine at 12:00, after the accident. Please correct the end time.',
  });
}
