import { en } from './en';
import { es } from './es';

export const ticketsTranslations = { en, es };
