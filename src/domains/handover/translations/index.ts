import { en } from './en';
import { es } from './es';

export const handoverTranslations = { en, es };
