import { readFileSync } from 'node:fs';

// Selects React Native's fetch instead of expo/fetch, which needs the native runtime.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Lists the installed packages that ship ES modules, which Jest has to transform to CommonJS. */
function listModulePackages() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.entries(packages)
    .filter(([path, { optional }]) => path.startsWith('node_modules/') && !optional)
    .filter(([path]) => JSON.parse(readFileSync(`${path}/package.json`, 'utf8')).type === 'module')
    .map(([path]) => path.split('node_modules/').at(-1));
}

const MODULE_PACKAGES = listModulePackages().map((name) => `${name}/`);
const REACT_NATIVE_PACKAGES = ['@?react-native', '@?expo', '@react-navigation', '@gorhom'];
const createIgnorePattern = (packages) => `/node_modules/(?!${packages.join('|')})`;

const SELECT_BACKEND_PATH = '<rootDir>/test/support/selectWorkerBackend.js';

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        plugins: [
          'babel-plugin-transform-import-meta',
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: [createIgnorePattern(MODULE_PACKAGES)],
};

// The app differs by platform only in its map, back button and keyboard. Android repeats the
// files that cover those and the main flow; iOS runs every file.
const ANDROID_TEST_FILES = '{account,manyTrips,newTrip,offline,placeDetail,tripDetail}';

function createScreenProject(platform, fileNames) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/screens/${fileNames}.test.js`, '<rootDir>/src/**/[A-Z]*.test.js'],
    testEnvironment: '<rootDir>/test/support/ScreenEnvironment.cjs',
    resolver: '<rootDir>/test/support/resolveScreenModule.cjs',
    setupFiles: [SELECT_BACKEND_PATH, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.js'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [createIgnorePattern([...MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES])],
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,functions,importer,dev,config}/**/[a-z]*.test.js'],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      setupFiles: [SELECT_BACKEND_PATH],
      testMatch: ['<rootDir>/test/{rules,integration}/**/*.test.js'],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      setupFiles: [SELECT_BACKEND_PATH],
      testMatch: ['<rootDir>/test/browser/**/*.test.js'],
    },
    createScreenProject('ios', '*'),
    createScreenProject('android', ANDROID_TEST_FILES),
  ],
};
