import path from 'node:path';
import { type ChecklistInput, ChecklistInputSchema, PointLabelSchema } from '@field-reporting/domain/admin/inspections';
import { listChecklists } from '../../admin/checklists';
import { parseName, parseText, requireCell } from '../cells/text';
import type { Column } from '../files/columns';
import { cleanCellText } from '../files/sheet';
import { fillDown, parseRows } from '../files/table';
import { createImportError, mapCollectingIssues } from '../import-error';
import { CELL_MESSAGES, FILE_MESSAGES } from '../messages';
import type { Importer } from './importer';
import { groupRows, validateRecord } from './records';
import { saveChecklists } from './save-records';

const COLUMNS = {
  name: {
    header: { en: 'Checklist', es: 'Lista' },
    aliases: ['checklist name', 'lista de comprobación', 'lista de verificación'],
  },
  label: {
    header: { en: 'Inspection point', es: 'Punto de inspección' },
    // Beside a description, a column named "Point" or "Item" holds the numbering.
    aliases: [
      'label',
      'check',
      'question',
      'comprobación',
      'pregunta',
      'description',
      'descripción',
      'point',
      'punto',
      'points',
      'puntos',
      'task',
      'tarea',
      'item',
    ],
    isRequired: true,
  },
} satisfies Record<string, Column>;

const EXAMPLE_CHECKLISTS = {
  en: { name: 'Example checklist', pointLabels: ['Ladder and fall arrest are undamaged', 'Flange bolts are marked'] },
  es: { name: 'Lista de ejemplo', pointLabels: ['Escalera y anticaídas sin daños', 'Pernos de la brida marcados'] },
};

function parseLabel(text: string): string {
  if (/^[\d.,]+$/.test(text)) throw createImportError(CELL_MESSAGES.numberAsPoint(text));
  return parseText(PointLabelSchema, text);
}

function getNameFromFile(fileName: string | undefined): string {
  if (!fileName) throw createImportError(FILE_MESSAGES.missingColumn(COLUMNS.name.header));
  return cleanCellText(path.parse(fileName).name);
}

export const checklistImporter: Importer<keyof typeof COLUMNS, ChecklistInput> = {
  columns: COLUMNS,

  async planImport(database, table, { project, fileName }) {
    const defaultName = table.headers.name === undefined ? getNameFromFile(fileName) : undefined;
    const rows = parseRows(fillDown(table, ['name']), {
      name: (text: string | undefined) => parseName(text ?? defaultName),
      label: requireCell(parseLabel),
    });

    const storedByName = new Map(
      (await listChecklists(database, project.id)).map(({ id, isArchived, ...values }) => [
        values.name.toLowerCase(),
        { id, isArchived, values },
      ]),
    );

    const groups = groupRows(rows, ({ name }) => name.toLowerCase());
    return {
      records: mapCollectingIssues(groups, (pointRows) => {
        const [{ rowNumber, values: firstPoint }] = pointRows;
        const checklist = { name: firstPoint.name, pointLabels: pointRows.map((row) => row.values.label) };
        const values = validateRecord(
          ChecklistInputSchema,
          { rowNumber, values: checklist },
          { pointLabels: table.headers.label },
        );
        const stored = storedByName.get(values.name.toLowerCase());
        return {
          rowNumber,
          values,
          storedValues: stored?.isArchived ? undefined : stored?.values,
          storedId: stored?.id,
        };
      }),
      saveRecords: saveChecklists,
      formatValues: ({ name, pointLabels }) => ({
        name,
        label: pointLabels.map((label, index) => `${index + 1}. ${label}`).join('\n'),
      }),
    };
  },

  buildTemplateRows({ locale }) {
    const { name, pointLabels } = EXAMPLE_CHECKLISTS[locale];
    return pointLabels.map((label) => ({ name, label }));
  },
};
