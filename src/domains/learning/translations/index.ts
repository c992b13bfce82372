import { en } from './en';
import { es } from './es';

export const enrollmentsTranslations = { en, es };
