import { en } from './en';
import { es } from './es';

export const assistantTranslations = { en, es };
