import { en } from './en';
import { es } from './es';

export const triageTranslations = { en, es };
