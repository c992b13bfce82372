import { en } from './en';
import { es } from './es';

export const authTranslations = { en, es };
