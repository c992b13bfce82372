import { en } from './en';
import { es } from './es';

export const helpdeskSettingsTranslations = { en, es };
