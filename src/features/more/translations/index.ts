import { en } from './en';
import { es } from './es';

export const moreTranslations = { en, es };
