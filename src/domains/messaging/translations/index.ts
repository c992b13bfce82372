import { en } from './en';
import { es } from './es';

export const messagingTranslations = { en, es };
