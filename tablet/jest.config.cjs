module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js?(x)'],
};
