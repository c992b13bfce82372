import { en } from './en';
import { es } from './es';

export const dateTimeTranslations = { en, es };
