import { en } from './en';
import { es } from './es';

export const followUpsTranslations = { en, es };
