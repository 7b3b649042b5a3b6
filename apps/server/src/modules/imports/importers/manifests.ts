import { type ManifestInput, ManifestInputSchema } from '@field-reporting/domain/admin/schedule';
import { normalizeText } from '@field-reporting/domain/text';
import { formatTimestamp, getProjectDate } from '@field-reporting/domain/time';
import { listManifests } from '../../admin/manifests';
import { findDateOrder, parseDate } from '../cells/dates';
import { allowEmptyCell, parseName, requireCell } from '../cells/text';
import { assertLocalTimeHeaders, convertToTimestamp, parseLocalTime } from '../cells/times';
import type { Column } from '../files/columns';
import { fillDown, parseRows } from '../files/table';
import { mapCollectingIssues, parseAtPosition } from '../import-error';
import type { Importer } from './importer';
import { collectUserIds, loadPeopleDirectory, PEOPLE_COLUMNS } from './people';
import { assertNoConflict, getDateRange, groupRows, validateRecord } from './records';
import { saveManifests } from './save-records';

const COLUMNS = {
  vesselName: {
    header: { en: 'Vessel', es: 'Buque' },
    aliases: ['vessel name', 'boat', 'ship', 'CTV', 'embarcación', 'barco'],
    isRequired: true,
  },
  date: {
    header: { en: 'Departure date', es: 'Fecha de salida' },
    aliases: ['fecha salida', 'date', 'fecha', 'day', 'día'],
  },
  departAt: {
    header: { en: 'Departure time', es: 'Hora de salida' },
    aliases: ['hora salida', 'depart at', 'departure', 'depart', 'departs', 'ETD', 'salida'],
    isRequired: true,
  },
  returnDate: { header: { en: 'Return date', es: 'Fecha de regreso' }, aliases: ['fecha regreso', 'fecha de vuelta'] },
  returnAt: {
    header: { en: 'Return time', es: 'Hora de regreso' },
    aliases: ['hora regreso', 'hora de vuelta', 'return at', 'return', 'returns', 'regreso', 'vuelta', 'retorno'],
    isRequired: true,
  },
  ...PEOPLE_COLUMNS,
} satisfies Record<string, Column>;

const EXAMPLE_VESSEL_NAMES = { en: 'Example vessel', es: 'Buque de ejemplo' };

function getVoyageKey({ vesselName, departAt }: Pick<ManifestInput, 'vesselName' | 'departAt'>): string {
  return `${departAt} ${normalizeText(vesselName)}`;
}

export const manifestsImporter: Importer<keyof typeof COLUMNS, ManifestInput> = {
  columns: COLUMNS,

  async planImport(database, table, { project, locale, options }) {
    const { timezone } = project;
    const headers = { ...table.headers, personIds: table.headers.people };
    assertLocalTimeHeaders([headers.departAt, headers.returnAt], timezone);
    const directory = await loadPeopleDirectory(database, project);
    const dateOrder = options.dateOrder ?? findDateOrder(table, ['date', 'departAt', 'returnDate', 'returnAt']);

    const localRows = parseRows(fillDown(table, ['vesselName', 'date', 'departAt', 'returnDate', 'returnAt']), {
      vesselName: parseName,
      date: allowEmptyCell((text) => parseDate(text, dateOrder)),
      departAt: requireCell((text) => parseLocalTime(text, dateOrder)),
      returnDate: allowEmptyCell((text) => parseDate(text, dateOrder)),
      returnAt: requireCell((text) => parseLocalTime(text, dateOrder)),
      people: directory.parsePeople,
    });

    const rows = mapCollectingIssues(localRows, ({ rowNumber, values }) => {
      const departureDate = values.departAt.date ?? values.date ?? undefined;
      const returnDate = values.returnAt.date ?? values.returnDate ?? departureDate;
      const departAt = parseAtPosition({ rowNumber, column: headers.departAt }, () =>
        convertToTimestamp({ ...values.departAt, date: departureDate }, timezone),
      );
      const returnAt = parseAtPosition({ rowNumber, column: headers.returnAt }, () =>
        convertToTimestamp({ ...values.returnAt, date: returnDate }, timezone),
      );
      return { rowNumber, values: { ...values, departAt, returnAt } };
    });

    const departures = getDateRange(rows.map(({ values }) => values.departAt));
    const dateRange = { from: getProjectDate(departures.from, timezone), to: getProjectDate(departures.to, timezone) };
    const storedByKey = new Map(
      (await listManifests(database, project.id, dateRange)).map(({ id, projectId, ...values }) => [
        getVoyageKey(values),
        { id, values },
      ]),
    );

    return {
      records: mapCollectingIssues(groupRows(rows, getVoyageKey), (voyageRows) => {
        assertNoConflict(voyageRows, 'returnAt', headers.returnAt);
        const [{ rowNumber, values: voyage }] = voyageRows;
        const manifest = { ...voyage, personIds: collectUserIds(voyageRows) };
        const values = validateRecord(ManifestInputSchema, { rowNumber, values: manifest }, headers);
        const stored = storedByKey.get(getVoyageKey(values));
        return { rowNumber, values, storedValues: stored?.values, storedId: stored?.id };
      }),
      saveRecords: saveManifests,
      formatValues: ({ vesselName, departAt, returnAt, personIds }) => ({
        vesselName,
        departAt: formatTimestamp(departAt, timezone, locale),
        returnAt: formatTimestamp(returnAt, timezone, locale),
        people: directory.formatNames(personIds),
      }),
    };
  },

  buildTemplateRows: ({ date, member, locale }) => [
    {
      vesselName: EXAMPLE_VESSEL_NAMES[locale],
      date,
      departAt: '07:00',
      returnDate: date,
      returnAt: '18:30',
      people: member.email ?? member.displayName,
    },
  ],
};
