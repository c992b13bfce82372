import { en } from './en';
import { es } from './es';

export const channelsTranslations = { en, es };
