import { en } from './en';
import { es } from './es';

export const accountTranslations = { en, es };
