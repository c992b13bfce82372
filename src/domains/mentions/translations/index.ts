import { en } from './en';
import { es } from './es';

export const mentionsTranslations = { en, es };
