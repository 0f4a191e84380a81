import { act } from '@testing-library/react-native';
import { configure, measureRenders } from 'reassure';
import { queryClient } from '../../src/services/api/queryClient';
import { createFakeAdapters } from '../fakeAdapters';
import { createFakeSocket } from '../fakeSocket';
import { ScreenHarness } from '../renderScreen';

configure({ testingLibrary: 'react-native' });
jest.useFakeTimers();

/** Runs the pending responses, timers and animations. */
async function flushTimers() {
  for (let iteration = 0; iteration < 3; iteration += 1) {
    await act(() => jest.advanceTimersByTimeAsync(200));
  }
}

/** Returns the number of React commits that interact causes on a loaded screen. */
export async function countCommits(component, params, interact) {
  async function measureScenario(action) {
    const { meanCount } = await measureRenders(
      <ScreenHarness
        component={component}
        params={params}
        adapters={createFakeAdapters()}
        socket={createFakeSocket()}
      />,
      {
        runs: 1,
        writeFile: false,
        beforeEach: () => queryClient.clear(),
        async scenario() {
          await flushTimers();
          action();
          await flushTimers();
        },
      },
    );
    return meanCount;
  }

  const loadCommitCount = await measureScenario(() => {});
  return (await measureScenario(interact)) - loadCommitCount;
}
