import { en } from './en';
import { es } from './es';

export const newConversationTranslations = { en, es };
