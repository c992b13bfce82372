import { en } from './en';
import { es } from './es';

export const lockTranslations = { en, es };
