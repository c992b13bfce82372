import { en } from './en';
import { es } from './es';

export const emailTranslations = { en, es };
