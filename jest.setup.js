require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// React Native defines this global and jest-expo does not.
globalThis.self = globalThis;
