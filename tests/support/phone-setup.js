// expo-router/testing-library installs Reanimated's stock mock, which lacks SharedValue.addListener.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
require('expo-router/testing-library');
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
require('@shopify/flash-list/jestSetup');
// require.context exists only under Metro.
jest.mock('@/route-context', () => ({ routeContext: require('expo-router/testing-library').getMockContext('./app') }));
// jest-expo's fetch stub resolves without sending the request.
require('axios').defaults.adapter = require('axios/dist/node/axios.cjs').getAdapter('http');
// jest-expo's ExpoUI mock lacks getMaterialColors, which @expo/ui calls on Android.
jest.mock('../../node_modules/@expo/ui/build/jetpack-compose/ExpoUIModule', () => ({
  ExpoUIModule: { getMaterialColors: () => ({}) },
}));

// The preset's mock would record each of the millions of calls that React makes.
performance.now = Date.now;

require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// Responses arrive over real sockets, outside any act() scope, as they do on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// @gorhom/bottom-sheet causes these: it passes dependency arrays to Reanimated, and Jest has no native scroll views.
const LIBRARY_WARNINGS = [
  '[Reanimated] Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id!",
];
const consoleMessages = [];

for (const level of ['debug', 'log', 'info', 'warn', 'error']) {
  console[level] = (...args) => {
    const message = require('node:util').format(...args);
    if (!LIBRARY_WARNINGS.some((warning) => message.startsWith(warning))) {
      consoleMessages.push(message);
    }
  };
}

// The app logs nothing, so no secret can reach a log, and React has no warning to give.
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
