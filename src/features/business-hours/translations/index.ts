import { en } from './en';
import { es } from './es';

export const businessHoursTranslations = { en, es };
