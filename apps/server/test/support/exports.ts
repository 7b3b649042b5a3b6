import { app } from './test-server';

/** Texts that a spreadsheet, a markup parser or a narrow font would change. */
export const SPECIAL_TEXTS = ['=1+1 on the panel', '<b>x</b> on the panel', 'Łukasz, señal ≥ 5'];

/** `path` is below the member's project. */
export function getExport(member, path, language = 'en') {
  return app.inject({
    url: `/projects/${member.project.id}/${path}`,
    headers: { authorization: `Bearer ${member.accessToken}`, 'accept-language': language },
  });
}
