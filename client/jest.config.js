const COMPILED = [
  '\\.pnpm',
  'react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'gifted-charts-core',
  'its-fine',
  'uuid',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['\\.node\\.test\\.ts$'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${COMPILED.join('|')})/)`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/testing/emptyModule.js',
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 60_000,
};
