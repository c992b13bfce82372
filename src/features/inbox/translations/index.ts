import { en } from './en';
import { es } from './es';

export const inboxTranslations = { en, es };
