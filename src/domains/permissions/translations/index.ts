import { en } from './en';
import { es } from './es';

export const permissionsTranslations = { en, es };
