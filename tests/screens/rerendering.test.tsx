import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { ROUTE_TABLE } from '@/navigation/routeTable';
import type { Runtime } from '@/runtime/createRuntime';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { createAttendanceWrite } from '@/services/attendance/createAttendanceWrite';

import { FAKE_USER } from '../../dev/fakes/fakeAccounts';
import { renderApp, settleApp } from '../support/renderApp';
import { START_TIME_MS } from '../support/TestPhone';

afterEach(() => jest.restoreAllMocks());

test('storing, sending and pulling a write does not re-render an unrelated screen', async () => {
  const onRender = jest.fn();
  let runtime!: Runtime;
  jest.spyOn(ROUTE_TABLE.people!, 'component').mockImplementation(function ProfiledScreen() {
    runtime = useRuntime();
    return (
      <Profiler id="people" onRender={onRender}>
        <PeopleScreen params={{}} />
      </Profiler>
    );
  } as never);
  const phone = await renderApp({ link: 'people' });
  await screen.findByPlaceholderText('Name, number or job');
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();
  const signOut = createAttendanceWrite({
    userId: FAKE_USER.id,
    type: 'out',
    atMs: START_TIME_MS,
    fix: null,
    fitForWork: true,
  });

  await settleApp(() => runtime.outboxService.enqueueWrites([signOut]));
  await settleApp(() => runtime.puller.pull());

  expect(phone.writeRequests).toHaveLength(1);
  expect(onRender).not.toHaveBeenCalled();
});
