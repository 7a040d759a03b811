import { showErrorToast } from '@/components/overlay/toasts';

import { useDevice } from './useRuntime';

/** Returns a function that opens the dialler, or shows the number on a device without one. */
export function usePhoneCall(): (person: { name: string; phone: string }) => void {
  const { links } = useDevice();
  return ({ name, phone }) => {
    links
      .openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`)
      .catch(() => showErrorToast('This phone cannot make calls', `${name}: ${phone}`));
  };
}
