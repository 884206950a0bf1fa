// Dependencies that ship ES modules or Flow and so need Babel.
const TRANSFORMED_PACKAGES = [
  '.*react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  '@maplibre',
  '@gorhom',
  '@shopify',
  'p-limit',
  'yocto-queue',
  'flatbush',
  'flatqueue',
  'jsts',
  'cheap-ruler',
  'suncalc',
  'clipper2-ts',
  'stemmer',
  'marked',
  'd3-array',
  'internmap',
  'htmlparser2',
  'entities',
  'dom(handler|utils|elementtype|-serializer)',
  '@kayahr',
];

// Tests in these directories run without React Native, which starts faster.
const NODE_DIRECTORIES = [
  'benchmarks',
  'dev',
  'plugins',
  'publisher',
  'tools',
  'src/database',
  'src/geo',
  'src/news/services',
  'src/layers/services',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/.*\\.cache/', '<rootDir>/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 30000,
  // The default leaves one core idle, which doubles the run on two.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
      transform: {
        '\\.(m?js|ts)$': 'babel-jest',
        '\\.(png|jpg|ttf|pbf|md)$': 'jest-expo/src/preset/assetFileTransformer.js',
      },
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['<rootDir>/dev/testing/setUpNativeMocks.js'],
      testMatch: ['<rootDir>/src/**/*.test.js'],
      testPathIgnorePatterns: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
      transform: {
        '\\.mjs$': 'babel-jest',
        '\\.(pbf|md)$': 'jest-expo/src/preset/assetFileTransformer.js',
      },
    },
  ],
};
