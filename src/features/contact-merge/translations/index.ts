import { en } from './en';
import { es } from './es';

export const contactMergeTranslations = { en, es };
