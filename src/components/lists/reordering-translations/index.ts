import { en } from './en';
import { es } from './es';

export const reorderingTranslations = { en, es };
