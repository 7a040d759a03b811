import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { runCleanups } from './cleanup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The default, a timer, would deliver query results after `act` has ended.
notifyManager.setScheduler(queueMicrotask);
configure({ asyncUtilTimeout: 10_000 });
afterEach(runCleanups);
