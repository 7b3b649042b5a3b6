import type { AdminProject } from '@field-reporting/domain/admin/projects';
import type { ImportKind } from '@field-reporting/domain/imports';
import type { Locale } from '@field-reporting/domain/locale';
import writeXlsxFile from 'write-excel-file/node';
import type { Database } from '../../database/database';
import { listAccounts } from '../admin/accounts';
import { listLocations } from '../admin/locations';
import type { TemplateExamples } from './importers/importer';
import { IMPORTER_BY_KIND } from './importers/importer-by-kind';
import { findRole } from './importers/people';

// In the past, so that an example row that is imported by mistake never appears on a phone as a plan or a forecast.
const EXAMPLE_DATE = '2025-01-31';
const EXAMPLE_PERSON_NAMES = { en: 'Example person', es: 'Persona de ejemplo' };
const EXAMPLE_LOCATION_NAMES = { en: 'Example turbine', es: 'Aerogenerador de ejemplo' };
const COLUMN_WIDTH_CHARACTERS = 26;

interface TemplateRequest {
  kind: ImportKind;
  project: AdminProject & { orgId: string };
  locale: Locale;
}

async function loadExamples(database: Database, { project, locale }: TemplateRequest): Promise<TemplateExamples> {
  const [member] = (await listAccounts(database, project.orgId)).flatMap((account) => {
    const role = findRole(account, project.id);
    return account.isActive && role ? [{ ...account, role }] : [];
  });
  const location = (await listLocations(database, project.id)).find(({ isArchived }) => !isArchived);
  return {
    locale,
    date: EXAMPLE_DATE,
    member: member ?? { displayName: EXAMPLE_PERSON_NAMES[locale], email: null, role: 'technician' },
    location: location ?? {
      name: EXAMPLE_LOCATION_NAMES[locale],
      kind: 'turbine',
      lat: project.siteLat,
      lon: project.siteLon,
    },
  };
}

/** Returns an XLSX file with the kind's headers and an example. Its cells are text, so no name becomes a formula. */
export async function buildTemplate(database: Database, request: TemplateRequest): Promise<Buffer> {
  const importer = IMPORTER_BY_KIND[request.kind];
  const rows = importer.buildTemplateRows(await loadExamples(database, request));
  const columns = Object.entries(importer.columns).filter(([key]) => rows.some((cells) => key in cells));

  const headerRow = columns.map(([, { header }]) => ({ value: header[request.locale], fontWeight: 'bold' as const }));
  const exampleRows = rows.map((cells) => columns.map(([key]) => cells[key]));
  return writeXlsxFile([headerRow, ...exampleRows], {
    columns: columns.map(() => ({ width: COLUMN_WIDTH_CHARACTERS })),
    stickyRowsCount: 1,
  }).toBuffer();
}
