import { en } from './en';
import { es } from './es';

export const calendarTranslations = { en, es };
