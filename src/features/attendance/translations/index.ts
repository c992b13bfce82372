import { en } from './en';
import { es } from './es';

export const attendanceTranslations = { en, es };
