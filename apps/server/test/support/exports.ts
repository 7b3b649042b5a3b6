import { sendRequest } from './accounts';

/** Texts that a spreadsheet, a markup parser or a font with few glyphs would change. */
export const SPECIAL_TEXTS = ['=1+1 on the panel', '<b>x</b> on the panel', 'Łukasz, señal ≥ 5'];

/** `path` is below the member's project. */
export function getExport(member, path, language = 'en') {
  return sendRequest(member, 'GET', `/projects/${member.project.id}/${path}`, undefined, {
    'accept-language': language,
  });
}
