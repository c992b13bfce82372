import { en } from './en';
import { es } from './es';

export const contactRecordTranslations = { en, es };
