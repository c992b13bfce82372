import { en } from './en';
import { es } from './es';

export const callsTranslations = { en, es };
