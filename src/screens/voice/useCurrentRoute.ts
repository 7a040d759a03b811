import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

import type { CurrentRoute } from './screenSubject';

/** The screen beneath the sheet. `useRoute` cannot give it, since sheets render outside screens. */
export function useCurrentRoute(): CurrentRoute | undefined {
  return useContext(NavigationContainerRefContext)?.getCurrentRoute();
}
