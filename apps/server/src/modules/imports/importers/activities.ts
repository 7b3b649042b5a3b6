import type { AdminLocation } from '@field-reporting/domain/admin/projects';
import { type ActivityInput, ActivityInputSchema } from '@field-reporting/domain/admin/schedule';
import { normalizeText } from '@field-reporting/domain/text';
import { formatDate } from '@field-reporting/domain/time';
import { listActivities } from '../../admin/activities';
import { listLocations } from '../../admin/locations';
import { findDateOrder, parseDate } from '../cells/dates';
import { parseName, requireCell } from '../cells/text';
import { assertLocalTimeHeaders, parseTime } from '../cells/times';
import type { Column } from '../files/columns';
import { fillDown, parseRows } from '../files/table';
import { createImportError, mapCollectingIssues } from '../import-error';
import { RECORD_MESSAGES } from '../messages';
import type { Importer } from './importer';
import { collectUserIds, loadPeopleDirectory, PEOPLE_COLUMNS } from './people';
import { assertNoConflict, getDateRange, groupByKey, groupRows, validateRecord } from './records';
import { saveActivities } from './save-records';

const COLUMNS = {
  date: {
    header: { en: 'Date', es: 'Fecha' },
    aliases: ['start date', 'fecha de inicio', 'day', 'día'],
    isRequired: true,
  },
  title: {
    header: { en: 'Activity', es: 'Actividad' },
    aliases: ['title', 'título', 'task', 'tarea', 'work', 'trabajo', 'description', 'descripción'],
    isRequired: true,
  },
  locationId: {
    header: { en: 'Location', es: 'Ubicación' },
    aliases: ['location name', 'turbine', 'aerogenerador', 'turbina', 'WTG', 'lugar', 'localización'],
    isRequired: true,
  },
  startTime: {
    header: { en: 'Start time', es: 'Hora de inicio' },
    aliases: ['hora inicio', 'start', 'from', 'inicio', 'desde'],
    isRequired: true,
  },
  endTime: {
    header: { en: 'End time', es: 'Hora de fin' },
    aliases: ['hora fin', 'finish time', 'end', 'finish', 'to', 'fin', 'hasta'],
    isRequired: true,
  },
  ...PEOPLE_COLUMNS,
} satisfies Record<string, Column>;

const EXAMPLE_TITLES = { en: 'Example activity', es: 'Actividad de ejemplo' };

function getActivityKey({ date, startTime, locationId, title }: Omit<ActivityInput, 'endTime' | 'userIds'>): string {
  return `${date} ${startTime} ${locationId} ${normalizeText(title)}`;
}

/** Returns a parser from a name to its location's id. Accents count only where two names differ in nothing else. */
function createLocationParser(locations: AdminLocation[]): (name: string) => string {
  const currentLocations = locations.filter(({ isArchived }) => !isArchived);
  const locationsByName = groupByKey(currentLocations, ({ name }) => normalizeText(name));
  return (name) => {
    const matches = locationsByName.get(normalizeText(name)) ?? [];
    const location =
      matches.length === 1 ? matches[0] : matches.find((match) => match.name.toLowerCase() === name.toLowerCase());
    if (!location) throw createImportError(RECORD_MESSAGES.unknownLocation(name));
    return location.id;
  };
}

export const activitiesImporter: Importer<keyof typeof COLUMNS, ActivityInput> = {
  columns: COLUMNS,

  async planImport(database, table, { project, locale, options }) {
    const headers = { ...table.headers, userIds: table.headers.people };
    assertLocalTimeHeaders([headers.startTime, headers.endTime], project.timezone);
    const directory = await loadPeopleDirectory(database, project);
    const locations = await listLocations(database, project.id);
    const locationNameById = new Map(locations.map(({ id, name }) => [id, name]));
    const dateOrder = options.dateOrder ?? findDateOrder(table, ['date']);

    const rows = parseRows(fillDown(table, ['date', 'title', 'locationId', 'startTime', 'endTime']), {
      date: requireCell((text) => parseDate(text, dateOrder)),
      title: parseName,
      locationId: requireCell(createLocationParser(locations)),
      startTime: requireCell(parseTime),
      endTime: requireCell((text) => (text === '24:00' ? '00:00' : parseTime(text))),
      people: directory.parsePeople,
    });

    const dateRange = getDateRange(rows.map(({ values }) => values.date));
    const storedByKey = new Map(
      (await listActivities(database, project.id, dateRange)).map(({ id, projectId, locationName, ...values }) => [
        getActivityKey(values),
        { id, values },
      ]),
    );

    return {
      records: mapCollectingIssues(groupRows(rows, getActivityKey), (activityRows) => {
        assertNoConflict(activityRows, 'endTime', headers.endTime);
        const [{ rowNumber, values: firstValues }] = activityRows;
        const activity = { ...firstValues, userIds: collectUserIds(activityRows) };
        const values = validateRecord(ActivityInputSchema, { rowNumber, values: activity }, headers);
        const stored = storedByKey.get(getActivityKey(values));
        return { rowNumber, values, storedValues: stored?.values, storedId: stored?.id };
      }),
      saveRecords: saveActivities,
      formatValues: ({ date, locationId, userIds, ...otherValues }) => ({
        ...otherValues,
        date: formatDate(date, locale),
        locationId: locationNameById.get(locationId),
        people: directory.formatNames(userIds),
      }),
    };
  },

  buildTemplateRows: ({ date, member, location, locale }) => [
    {
      date,
      title: EXAMPLE_TITLES[locale],
      locationId: location.name,
      startTime: '08:00',
      endTime: '16:30',
      people: member.email ?? member.displayName,
    },
  ],
};
