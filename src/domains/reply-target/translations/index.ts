import { en } from './en';
import { es } from './es';

export const replyTargetTranslations = { en, es };
