import { en } from './en';
import { es } from './es';

export const contactsTranslations = { en, es };
