import { configure } from '@testing-library/react-native';

import { runCleanups } from './cleanup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });
afterEach(runCleanups);
