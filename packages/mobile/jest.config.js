const SCRIPTS = "\\.[jt]sx?$";

function projectFor(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform[SCRIPTS];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // A *.test.ts renders nothing, and is Vitest's.
    testMatch: ["<rootDir>/src/**/*.test.tsx"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
    // With React Compiler, as the app is built: a value that it wrongly holds on to must fail a test.
    transform: {
      [SCRIPTS]: [
        babelJest,
        { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      "/node_modules/(?!\\.pnpm|@?react-native|@?expo|@rnmapbox|standard-navigation|uuid|make-plural)",
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
    moduleNameMapper: {
      "^@rnmapbox/maps$": "<rootDir>/src/components/map/testing/mapboxStandIn.tsx",
      "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  };
}

module.exports = { projects: ["ios", "android"].map(projectFor), testTimeout: 60_000 };
