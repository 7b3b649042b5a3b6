import { randomUUID } from 'node:crypto';
import { getPastDate } from '../services/support/crew';
import {
  buildDailyReport,
  buildEvent,
  buildInspectionReport,
  buildNcr,
  buildWorkLog,
} from '../services/support/report-inputs';

const BUILD_INPUT_BY_TYPE = {
  qhsse_event: ({ project, isSerious }, text) => buildEvent(project, { description: text, injury: isSerious }),
  ncr: ({ project }, text) => buildNcr(project, project.inspection, { description: text }),
  inspection: ({ project }, text, attachmentIds) =>
    buildInspectionReport(project, project.inspection, { comment: text, attachmentIds }),
  daily_hse: ({ project, date }, text) => buildDailyReport(project, { date, remarks: text }),
  work_log: ({ project, author, date }, text) => buildWorkLog(project, { date, memberIds: [author.id], notes: text }),
};

/**
 * What a user knows of one report: what they entered, and which of their actions the app acknowledged.
 * It holds nothing that was read from the phone's or the server's storage.
 */
export class ModelReport {
  id = randomUUID();
  /** `unsaved`, `draft`, `submitted` or `deleted`. */
  state = 'unsaved';
  /** A version is `{ input, photos }`, where each photo is `{ id, bytes }`. */
  savedVersion = null;
  submittedVersions = [];
  /** One date for all, so that a second daily report is refused. */
  date = getPastDate(3);

  constructor({ phone, author, project, type, isSerious }) {
    Object.assign(this, { phone, author, project, type, isSerious });
  }

  get photos() {
    return this.savedVersion?.photos ?? [];
  }

  /** Every version has a text of its own. */
  createVersion(photos) {
    const attachmentIds = photos.map(({ id }) => id);
    const input = BUILD_INPUT_BY_TYPE[this.type](this, `Revisión "${randomUUID()}" 🔧`, attachmentIds);
    return { input: { ...input, id: this.id, attachmentIds }, photos };
  }

  recordSave(version) {
    this.state = 'draft';
    this.savedVersion = version;
  }

  recordSubmit(version) {
    this.state = 'submitted';
    this.savedVersion = version;
    this.submittedVersions.push(version);
  }
}
