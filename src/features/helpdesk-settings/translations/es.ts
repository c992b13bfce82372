import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  loadError: 'No se pudieron cargar los ajustes de soporte',
  targets: {
    title: 'Plazos de soporte',
    introduction:
      'Los plazos cuentan el horario de atención y se pausan mientras una solicitud está en espera. Los cambios se aplican a las nuevas y a las que cambien de prioridad.',
    firstResponseTargetMinutes: 'Primera respuesta',
    resolutionTargetMinutes: 'Resolución',
  },
  categories: {
    title: 'Categorías de soporte',
    introduction: 'Quien crea una solicitud elige una categoría, que puede enviarla directamente a alguien.',
    create: 'Nueva categoría',
    edit: 'Editar categoría',
    assignedTo: 'Se asigna a {{name}}',
    assignedByManager: 'La asigna un responsable',
  },
  form: {
    name: 'Nombre',
    icon: 'Icono',
    descriptionHint: 'Indicación para la descripción',
    descriptionHintHelp: 'Aparece en la descripción vacía para que incluyan lo que necesitas.',
    defaultAssignee: 'Se asigna a',
    noAssignee: 'Nadie',
    missingName: 'Ponle un nombre a la categoría.',
    tooLong: 'Usa como máximo {{maxLength, number}} caracteres.',
    saved: 'Categoría guardada',
  },
  deletion: {
    title: '¿Eliminar «{{name}}»?',
    message: 'Las solicitudes existentes conservan esta categoría. Las nuevas no podrán usarla.',
    confirm: 'Eliminar categoría',
    done: 'Categoría eliminada',
  },
  icons: {
    laptop: 'Portátil',
    hammer: 'Martillo',
    business: 'Edificio',
    people: 'Personas',
    card: 'Tarjeta de pago',
    cube: 'Paquete',
    car: 'Vehículo',
    shield: 'Escudo',
    megaphone: 'Megáfono',
    'help-circle': 'Interrogación',
  },
};
