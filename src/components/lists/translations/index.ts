import { en } from './en';
import { es } from './es';

export const selectionTranslations = { en, es };
