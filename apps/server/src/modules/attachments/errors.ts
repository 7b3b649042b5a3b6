import type { ErrorDefinition } from '../../http/api-error';

export const ATTACHMENT_MISSING: ErrorDefinition = {
  code: 'attachment_missing',
  status: 409,
  en: 'An attachment has not reached the server yet.',
  es: 'Un adjunto aún no ha llegado al servidor.',
};

export const ATTACHMENT_TOO_LARGE: ErrorDefinition = {
  code: 'attachment_too_large',
  status: 413,
  en: 'An attachment is too large. Each file may be up to 25 MB.',
  es: 'Un adjunto es demasiado grande. Cada archivo puede ocupar hasta 25 MB.',
};

export const ATTACHMENT_ID_IN_USE: ErrorDefinition = {
  code: 'attachment_id_in_use',
  status: 409,
  en: 'The server holds a different file for one attachment. Remove it and attach it again.',
  es: 'El servidor tiene otro archivo para uno de los adjuntos. Quítalo y vuelve a adjuntarlo.',
};

export const ATTACHMENT_TYPE_MISMATCH: ErrorDefinition = {
  code: 'attachment_type_mismatch',
  status: 415,
  en: 'An attachment is not the image, PDF, DOCX or XLSX file that its name says, or has a password. Remove it and submit again.',
  es: 'Un adjunto no es la imagen o el archivo PDF, DOCX o XLSX que indica su nombre, o tiene contraseña. Quítalo y vuelve a enviar.',
};

export const TOO_MANY_UNFINISHED_UPLOADS: ErrorDefinition = {
  code: 'too_many_unfinished_uploads',
  status: 429,
  en: 'Too many of your files are waiting on the server for their reports. This one will be sent later.',
  es: 'Hay demasiados archivos tuyos en el servidor a la espera de sus informes. Este se enviará más tarde.',
};

export const UPLOAD_URL_EXPIRED: ErrorDefinition = {
  code: 'upload_url_expired',
  status: 403,
  en: 'The upload link has expired.',
  es: 'El enlace de subida ha caducado.',
};

/** Tells the client to call `POST /uploads` again and continue from the offset in its response. */
export const UPLOAD_OFFSET_MISMATCH: ErrorDefinition = {
  code: 'upload_offset_mismatch',
  status: 409,
  en: 'An attachment did not arrive intact. It will be sent again.',
  es: 'Un adjunto no ha llegado íntegro. Se enviará de nuevo.',
};
