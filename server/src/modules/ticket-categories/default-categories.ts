import { getCountryLanguage } from '../../infrastructure/country-locale.ts';
import type { TicketCategoryValues } from './ticket-categories.schemas.ts';

type DefaultCategory = Omit<TicketCategoryValues, 'defaultAssigneeId'>;

const ENGLISH_CATEGORIES: DefaultCategory[] = [
  { name: 'IT', icon: 'laptop', descriptionHint: 'Which device or program is it, and what have you tried?' },
  { name: 'Facilities', icon: 'business', descriptionHint: 'Where is the problem, and is anyone at risk?' },
  { name: 'People', icon: 'people', descriptionHint: 'Include any dates that matter.' },
  { name: 'Other', icon: 'help-circle', descriptionHint: '' },
];

const SPANISH_CATEGORIES: DefaultCategory[] = [
  { name: 'Informática', icon: 'laptop', descriptionHint: '¿Qué equipo o programa es y qué has probado?' },
  { name: 'Edificio', icon: 'business', descriptionHint: '¿Dónde está el problema? ¿Hay alguien en riesgo?' },
  { name: 'Personal', icon: 'people', descriptionHint: 'Incluye las fechas importantes.' },
  { name: 'Otros', icon: 'help-circle', descriptionHint: '' },
];

/** `country` is an ISO 3166 code. The names are in Spanish where that is its main language. */
export function listDefaultCategories(country: string): DefaultCategory[] {
  return getCountryLanguage(country) === 'es' ? SPANISH_CATEGORIES : ENGLISH_CATEGORIES;
}
