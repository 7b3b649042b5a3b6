import { type LocationInput, LocationInputSchema } from '@field-reporting/domain/admin/projects';
import { LABELS } from '@field-reporting/domain/labels';
import type { Locale } from '@field-reporting/domain/locale';
import type { LocationKind } from '@field-reporting/domain/projects';
import { listLocations } from '../../admin/locations';
import { assertUnambiguousNumbers, createCoordinateParser, formatNumber } from '../cells/numbers';
import { allowEmptyCell, createChoiceParser, parseName, requireCell } from '../cells/text';
import type { Column } from '../files/columns';
import { type Cells, parseRows } from '../files/table';
import { mapCollectingIssues } from '../import-error';
import type { Importer } from './importer';
import { assertNoDuplicates, groupRows, validateRecord } from './records';
import { saveLocations } from './save-records';

const COLUMNS = {
  name: {
    header: { en: 'Name', es: 'Nombre' },
    aliases: [
      'location name',
      'location',
      'ubicación',
      'turbine',
      'aerogenerador',
      'WTG',
      'asset',
      'code',
      'código',
      'id',
    ],
    isRequired: true,
  },
  kind: {
    header: { en: 'Type', es: 'Tipo' },
    aliases: ['kind', 'location type', 'asset type', 'tipo de ubicación', 'clase'],
    isRequired: true,
  },
  lat: { header: { en: 'Latitude', es: 'Latitud' }, aliases: ['lat', 'latitude WGS84', 'latitud WGS84'] },
  lon: {
    header: { en: 'Longitude', es: 'Longitud' },
    aliases: ['lon', 'long', 'lng', 'longitude WGS84', 'longitud WGS84'],
  },
} satisfies Record<string, Column>;
type ColumnKey = keyof typeof COLUMNS;

const parseKind = createChoiceParser<LocationKind>(
  { en: LABELS.en.locationKind, es: LABELS.es.locationKind },
  {
    turbine: ['wind turbine', 'WTG', 'turbina'],
    substation: ['offshore substation', 'onshore substation', 'OSS', 'OSP'],
    port: ['harbour', 'harbor'],
    other: ['otro'],
  },
);

function formatLocation({ name, kind, lat, lon }: LocationInput, locale: Locale): Cells<ColumnKey> {
  return {
    name,
    kind: LABELS[locale].locationKind[kind],
    lat: formatNumber(lat, locale),
    lon: formatNumber(lon, locale),
  };
}

export const locationsImporter: Importer<ColumnKey, LocationInput> = {
  columns: COLUMNS,

  async planImport(database, table, { project, locale }) {
    assertUnambiguousNumbers(table, ['lat', 'lon']);
    const rows = parseRows(table, {
      name: parseName,
      kind: requireCell(parseKind),
      lat: allowEmptyCell(createCoordinateParser('lat', table.headers.lat)),
      lon: allowEmptyCell(createCoordinateParser('lon', table.headers.lon)),
    });
    assertNoDuplicates(
      groupRows(rows, ({ name }) => name.toLowerCase()),
      table.headers.name,
    );

    const storedByName = new Map(
      (await listLocations(database, project.id)).map(({ id, projectId, isArchived, ...values }) => [
        values.name.toLowerCase(),
        { id, isArchived, values },
      ]),
    );

    return {
      records: mapCollectingIssues(rows, (row) => {
        const { name, kind, lat, lon } = validateRecord(LocationInputSchema, row, table.headers);
        const stored = storedByName.get(name.toLowerCase());
        const values = { name, kind, lat: lat ?? stored?.values.lat ?? null, lon: lon ?? stored?.values.lon ?? null };
        return {
          rowNumber: row.rowNumber,
          values,
          storedValues: stored?.isArchived ? undefined : stored?.values,
          storedId: stored?.id,
        };
      }),
      saveRecords: saveLocations,
      formatValues: (location) => formatLocation(location, locale),
    };
  },

  buildTemplateRows: ({ location, locale }) => [formatLocation(location, locale)],
};
