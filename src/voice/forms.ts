import type { FormName } from '@/domain/forms';

import { FIELD_READERS } from './fields/fieldReaders';

export function isFormName(name: string): name is FormName {
  return Object.keys(FIELD_READERS).includes(name) && !name.startsWith('open');
}

export const FORM_NAMES = Object.keys(FIELD_READERS).filter(isFormName);
