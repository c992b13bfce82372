import { en } from './en';
import { es } from './es';

export const attachmentsTranslations = { en, es };
