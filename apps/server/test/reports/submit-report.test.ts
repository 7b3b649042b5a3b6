import { expect, test } from 'vitest';
import { createMember, createProject, sendRequest } from '../support/accounts';
import { buildEvent, putReport } from '../support/reports';

test('lists a submitted event for its author', async () => {
  const project = await createProject();
  const technician = await createMember(project, 'technician');
  const event = buildEvent(project);

  await putReport(technician, event);

  const response = await sendRequest(technician, 'GET', `/projects/${project.id}/reports`);
  expect(response.json().items).toMatchObject([{ id: event.id, reportNumber: 'EVT-0001', content: event.content }]);
});
