import { en } from './en';
import { es } from './es';

export const chatTranslations = { en, es };
