import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

export const CSV_MIME = 'text/csv; charset=utf-8';
export const PDF_MIME = 'application/pdf';
export const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** `fileName` is not escaped, so it must hold no text from a user. */
export function sendFile(reply: FastifyReply, mime: string, fileName: string, body: Buffer | Readable): FastifyReply {
  return reply.type(mime).header('Content-Disposition', `attachment; filename="${fileName}"`).send(body);
}
