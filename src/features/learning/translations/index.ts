import { en } from './en';
import { es } from './es';

export const learningTranslations = { en, es };
