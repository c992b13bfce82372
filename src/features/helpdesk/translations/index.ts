import { en } from './en';
import { es } from './es';

export const helpdeskTranslations = { en, es };
