import { en } from './en';
import { es } from './es';

export const contactImportTranslations = { en, es };
