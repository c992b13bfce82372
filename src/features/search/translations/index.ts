import { en } from './en';
import { es } from './es';

export const searchTranslations = { en, es };
