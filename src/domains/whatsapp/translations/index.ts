import { en } from './en';
import { es } from './es';

export const whatsappTranslations = { en, es };
