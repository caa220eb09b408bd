const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|lucide-react-native|country-to-currency))',
      '/node_modules/react-native-reanimated/plugin/',
    ],
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
};
