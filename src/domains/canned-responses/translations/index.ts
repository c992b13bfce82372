import { en } from './en';
import { es } from './es';

export const cannedResponsesTranslations = { en, es };
