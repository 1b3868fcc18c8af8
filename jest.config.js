/** Jest runs CommonJS, so packages that ship only ES modules must be transformed. */
function createTransformIgnorePatterns(packageNames) {
  return [`/node_modules/(?!(.*/node_modules/)?(${packageNames.join('|')})/)`];
}

const ESM_PACKAGES = ['@exodus', 'postgrator', 'until-async', 'rettime', '@open-draft', 'cookie'];

module.exports = {
  // It only ends a test that hangs, so it leaves room for a slow machine.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'node',
      // A global lookup is slow inside Jest's sandbox, and the forecast calls Math in tight loops.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: createTransformIgnorePatterns(ESM_PACKAGES),
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: createTransformIgnorePatterns([
        ...ESM_PACKAGES,
        '@?react-native[^/]*',
        '@react-navigation',
        'lucide-react-native',
        'react-redux',
        '@reduxjs',
        'immer',
      ]),
    },
  ],
};
