import { en } from './en';
import { es } from './es';

export const analyticsTranslations = { en, es };
