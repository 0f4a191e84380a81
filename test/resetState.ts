import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { queryClient } from '../src/services/api/queryClient';
import { apiMock, buildPage } from './apiMock';
import { CATALOG } from './factories/artists';

configure({ asyncUtilTimeout: 10_000 });

// Garbage collection timers would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => {
  queryClient.clear();
  onlineManager.setOnline(true);
  apiMock.reset();
  apiMock.onGet('/artists').reply(200, buildPage(CATALOG));
});
