import { en } from './en';
import { es } from './es';

export const membersTranslations = { en, es };
