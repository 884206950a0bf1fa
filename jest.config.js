module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '/e2e/'],
  modulePathIgnorePatterns: ['/\\.cache/', '<rootDir>/dist/'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|expo.*|@expo.*|@react-navigation|@maplibre|@gorhom|@shopify|p-limit|yocto-queue|flatbush|flatqueue|cheap-ruler|suncalc)/)',
  ],
  testTimeout: 30000,
};
