import { en } from './en';
import { es } from './es';

export const homeTranslations = { en, es };
