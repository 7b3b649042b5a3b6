import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@field-reporting/domain/imports';
import type { Locale } from '@field-reporting/domain/locale';

export type Message = Record<Locale, string>;

export const FILE_MESSAGES = {
  tooLarge: {
    en: `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files.`,
    es: `El archivo ocupa más de ${MAX_IMPORT_MEGABYTES} MB. Divídelo en archivos más pequeños.`,
  },
  tooManyRows: {
    en: `The file has more than ${MAX_IMPORT_ROWS} rows. Split it into smaller files.`,
    es: `El archivo tiene más de ${MAX_IMPORT_ROWS} filas. Divídelo en archivos más pequeños.`,
  },
  tooManyEmptyRows: {
    en: 'The file has too many empty rows. Copy the table into a new file.',
    es: 'El archivo tiene demasiadas filas vacías. Copia la tabla en un archivo nuevo.',
  },
  workbookTooLarge: {
    en: 'The workbook holds too much data. Copy the table into a new workbook.',
    es: 'El libro contiene demasiados datos. Copia la tabla en un libro nuevo.',
  },
  unreadable: {
    en: 'The file is damaged, has a password or is in another format. Save it as XLSX or CSV.',
    es: 'El archivo está dañado, tiene contraseña o está en otro formato. Guárdalo como XLSX o CSV.',
  },
  unknownEncoding: {
    en: 'The text is not UTF-8, so its accents cannot be read. Choose the encoding, or save it as “CSV UTF-8” or XLSX.',
    es: 'El texto no es UTF-8 y sus acentos no se pueden leer. Elige la codificación, o guárdalo como «CSV UTF-8» o XLSX.',
  },
  unbalancedQuote: {
    en: 'A quotation mark is misplaced or never closed.',
    es: 'Hay unas comillas mal colocadas o sin cerrar.',
  },
  noRows: { en: 'The file has no rows to import.', es: 'El archivo no tiene filas que importar.' },
  missingColumn: (header: Message): Message => ({
    en: `The file needs a column named “${header.en}”.`,
    es: `El archivo necesita una columna llamada «${header.es}».`,
  }),
  repeatedColumn: {
    en: 'Two columns have this name. Remove or rename one.',
    es: 'Hay dos columnas con este nombre. Quita una o cámbiale el nombre.',
  },
  utcColumn: (timezone: string): Message => ({
    en: `Give these times in the project’s time zone, ${timezone}, and remove the zone from the header.`,
    es: `Indica estas horas en la zona horaria del proyecto, ${timezone}, y quita la zona del encabezado.`,
  }),
  extraCells: {
    en: 'This row has more cells than the header. Put quotation marks around text that contains the separator.',
    es: 'Esta fila tiene más celdas que el encabezado. Pon entre comillas el texto que contenga el separador.',
  },
  severalSheets: (sheetNames: string): Message => ({
    en: `Several sheets have these columns: ${sheetNames}. Keep one of them in the file.`,
    es: `Varias hojas tienen estas columnas: ${sheetNames}. Deja solo una en el archivo.`,
  }),
};

export const CELL_MESSAGES = {
  required: {
    en: 'This cell is empty. Fill it in, or delete the row if it only has totals, units or notes.',
    es: 'Esta celda está vacía. Rellénala, o borra la fila si solo tiene totales, unidades o notas.',
  },
  formulaError: (text: string): Message => ({
    en: `“${text}” is a formula error. Correct the cell.`,
    es: `«${text}» es un error de fórmula. Corrige la celda.`,
  }),
  invalidValue: (text: string, reason: Message): Message => ({
    en: `“${text}” is not valid. ${reason.en}.`,
    es: `«${text}» no es válido. ${reason.es}.`,
  }),
  unknownChoice: (text: string, choices: Message): Message => ({
    en: `“${text}” is not one of: ${choices.en}.`,
    es: `«${text}» no es ninguno de estos valores: ${choices.es}.`,
  }),
  numberAsPoint: (text: string): Message => ({
    en: `“${text}” is only a number. Name the column that has the points’ text “Inspection point”.`,
    es: `«${text}» es solo un número. Llama «Punto de inspección» a la columna con el texto de los puntos.`,
  }),
  invalidNumber: (text: string): Message => ({
    en: `“${text}” is not a number.`,
    es: `«${text}» no es un número.`,
  }),
  ambiguousNumber: (text: string): Message => ({
    en: `“${text}” could have decimals or thousands. Use one decimal separator in the whole column.`,
    es: `«${text}» puede llevar decimales o millares. Usa el mismo separador decimal en toda la columna.`,
  }),
  invalidCoordinate: (text: string): Message => ({
    en: `“${text}” is not a coordinate for this column. Write degrees, such as 53.2648.`,
    es: `«${text}» no es una coordenada para esta columna. Escribe grados, como 53,2648.`,
  }),
  invalidDate: (text: string): Message => ({
    en: `“${text}” is not a date. Write it as 2027-01-31, or format the cell as a date.`,
    es: `«${text}» no es una fecha. Escríbela como 2027-01-31, o da formato de fecha a la celda.`,
  }),
  ambiguousDate: (text: string): Message => ({
    en: `“${text}” could start with the day or the month. Choose the date order.`,
    es: `«${text}» puede empezar por el día o por el mes. Elige el orden de la fecha.`,
  }),
  invalidTime: (text: string): Message => ({
    en: `“${text}” is not a time. Write it as 07:30, or format the cell as a time.`,
    es: `«${text}» no es una hora. Escríbela como 07:30, o da formato de hora a la celda.`,
  }),
  missingDate: (text: string): Message => ({
    en: `“${text}” has no date. Write it as 2027-01-31 07:30, or add a column named “Date”.`,
    es: `«${text}» no tiene fecha. Escríbela como 2027-01-31 07:30, o añade una columna llamada «Fecha».`,
  }),
  clockChange: (text: string): Message => ({
    en: `The clocks change at “${text}”. Add the UTC offset, as in 2027-10-31 01:30+01:00.`,
    es: `A las «${text}» hay cambio de hora. Añade la diferencia con UTC, como en 2027-10-31 02:30+02:00.`,
  }),
};

export const RECORD_MESSAGES = {
  duplicate: (rowNumber: number): Message => ({
    en: `This repeats row ${rowNumber}.`,
    es: `Repite la fila ${rowNumber}.`,
  }),
  conflict: (rowNumber: number): Message => ({
    en: `Row ${rowNumber} gives another value for the same record.`,
    es: `La fila ${rowNumber} indica otro valor para el mismo registro.`,
  }),
  unknownLocation: (name: string): Message => ({
    en: `The project has no location named “${name}”. Add it first.`,
    es: `El proyecto no tiene ninguna ubicación llamada «${name}». Añádela primero.`,
  }),
  unknownMember: (text: string): Message => ({
    en: `“${text}” is not a member of the project. Add them first.`,
    es: `«${text}» no es miembro del proyecto. Añade primero a esa persona.`,
  }),
  ambiguousPerson: (name: string): Message => ({
    en: `“${name}” could be more than one person. Give the e-mail address, or a fuller name.`,
    es: `«${name}» puede ser más de una persona. Indica el correo o un nombre más completo.`,
  }),
  emailMismatch: (name: string): Message => ({
    en: `The member “${name}” has a different e-mail address from the one in this row.`,
    es: `El correo de «${name}» en el proyecto no coincide con el de esta fila.`,
  }),
  deactivatedAccount: (name: string): Message => ({
    en: `The account of ${name} is deactivated. Reactivate it, or remove this row.`,
    es: `La cuenta de ${name} está desactivada. Reactívala o quita esta fila.`,
  }),
  emailInUse: (email: string): Message => ({
    en: `${email} is already in use and cannot be added.`,
    es: `${email} ya está en uso y no se puede añadir.`,
  }),
};

export const WEATHER_MESSAGES = {
  invalidJson: (reason: string): Message => ({
    en: `The file is not valid JSON: ${reason}.`,
    es: `El archivo no es un JSON válido: ${reason}.`,
  }),
  unknownFormat: {
    en: 'The file has no daily weather for one site. It needs a “days” list, or Open-Meteo’s “daily” values.',
    es: 'El archivo no tiene el tiempo diario de un solo lugar. Necesita una lista «days» o los valores «daily» de Open-Meteo.',
  },
  noValues: {
    en: 'The file has no temperature, wind, wave or conditions values. The template shows the columns.',
    es: 'El archivo no tiene valores de temperatura, viento, oleaje ni condiciones. La plantilla muestra las columnas.',
  },
  missingUnit: {
    en: 'The file does not state its units. Choose the unit system that it was downloaded in.',
    es: 'El archivo no indica sus unidades. Elige el sistema de unidades con el que se descargó.',
  },
  unknownWeatherCode: (code: string): Message => ({
    en: `“${code}” is not one of Open-Meteo’s weather codes.`,
    es: `«${code}» no es un código de tiempo de Open-Meteo.`,
  }),
  unknownUnit: (unit: string, knownUnits: string): Message => ({
    en: `The unit “${unit}” is not one of: ${knownUnits}.`,
    es: `La unidad «${unit}» no es ninguna de estas: ${knownUnits}.`,
  }),
};
