import { en } from './en';
import { es } from './es';

export const automationsTranslations = { en, es };
