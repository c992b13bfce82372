import { en } from './en';
import { es } from './es';

export const notesTranslations = { en, es };
