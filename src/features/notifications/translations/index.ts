import { en } from './en';
import { es } from './es';

export const notificationsTranslations = { en, es };
