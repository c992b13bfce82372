import { en } from './en';
import { es } from './es';

export const errorsTranslations = { en, es };
