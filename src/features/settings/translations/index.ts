import { en } from './en';
import { es } from './es';

export const settingsTranslations = { en, es };
