import { en } from './en';
import { es } from './es';

export const commonTranslations = { en, es };
