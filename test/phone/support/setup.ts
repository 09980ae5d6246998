import { configure } from '@testing-library/react-native';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';
import { installNetwork } from './network.ts';

configure({ asyncUtilTimeout: 20_000 });
setUpReanimated();
installNetwork();

// A real server's messages arrive outside `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const consoleError = jest.spyOn(console, 'error');

afterEach(() => {
  const loggedErrors = [...consoleError.mock.calls];
  consoleError.mockClear();
  expect(loggedErrors).toEqual([]);
});
