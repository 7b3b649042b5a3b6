import { randomUUID } from 'node:crypto';
import { sendRequest } from './accounts';

export function buildReport(type, content) {
  return { id: randomUUID(), type, revision: 1, submittedAt: new Date().toISOString(), content, attachments: [] };
}

export function buildEvent(project, content = {}) {
  return buildReport('qhsse_event', {
    type: 'near_miss',
    occurredAt: new Date().toISOString(),
    locationId: project.locationId,
    gps: null,
    severity: 2,
    description: 'A spanner fell from the nacelle.',
    immediateAction: '',
    personsInvolved: 1,
    injury: false,
    ...content,
  });
}

export function putReport(member, { id, type, ...body }) {
  return sendRequest(member, 'PUT', `/projects/${member.project.id}/reports/${type}/${id}`, body);
}
