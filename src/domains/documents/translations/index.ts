import { en } from './en';
import { es } from './es';

export const documentsTranslations = { en, es };
