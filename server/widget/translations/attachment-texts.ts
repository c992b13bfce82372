import { locale } from './locale.ts';

const en = {
  attachFile: 'Attach a file',
  removeFile: 'Remove',
  uploading: 'Uploading',
  uploadFailed: 'Couldn’t upload',
  fileTooLarge: 'Files can be up to 50 MB.',
  tooManyFiles: 'You can attach up to 10 files at a time.',
};

const es: typeof en = {
  attachFile: 'Adjuntar un archivo',
  removeFile: 'Quitar',
  uploading: 'Subiendo',
  uploadFailed: 'No se pudo subir',
  fileTooLarge: 'Los archivos pueden ocupar hasta 50 MB.',
  tooManyFiles: 'Puedes adjuntar hasta 10 archivos a la vez.',
};

export const attachmentTexts = locale.startsWith('es') ? es : en;
