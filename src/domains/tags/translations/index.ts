import { en } from './en';
import { es } from './es';

export const tagsTranslations = { en, es };
