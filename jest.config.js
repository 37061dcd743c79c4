const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: ['<rootDir>/{src,test}/**/*.test.{js,jsx}'],
    transform: { '^.+\\.(jsx|mjs)$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold Babel cache, the first render of a file transpiles React Native.
  testTimeout: 120_000,
  // Each whole-App file retains about 200 MB. With one worker, as on two cores,
  // the heap would otherwise reach Node's limit.
  workerIdleMemoryLimit: '1GB',
};
