import { openConsole } from './browser';

export function openReport(member, { id }) {
  return openConsole(`${member.project.path}/reports/${id}`, member);
}

export function openReportList(member, search = '') {
  return openConsole(`${member.project.path}/reports${search}`, member);
}

export function getSection(page, name) {
  return page.getByRole('region', { name, exact: true });
}

export function getReportRows(page) {
  return page.getByRole('list', { name: 'Reports' }).getByRole('listitem');
}

/** The next follow-up entry reaches the server, but its response does not reach the page. */
export function dropNextEntryResponse(page) {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  return page.route('**/follow-ups/*', dropResponse, { times: 1 });
}
