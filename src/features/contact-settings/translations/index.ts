import { en } from './en';
import { es } from './es';

export const contactSettingsTranslations = { en, es };
