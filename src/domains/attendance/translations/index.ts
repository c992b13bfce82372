import { en } from './en';
import { es } from './es';

export const shiftCardTranslations = { en, es };
