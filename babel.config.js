// Metro selects this profile itself. Jest would get a slower one, for an older version of Hermes.
const TEST_OPTIONS = { unstable_transformProfile: 'hermes-stable' };

const TEST_CONFIG = {
  presets: [['babel-preset-expo', TEST_OPTIONS]],
  overrides: [
    {
      // Tests use a small part of these libraries. With lazy imports, Jest does not compile the rest.
      test: /node_modules[/\\]react-native-(gesture-handler|reanimated|worklets)[/\\]/,
      presets: [['babel-preset-expo', { ...TEST_OPTIONS, lazyImports: () => true }]],
    },
  ],
};

module.exports = (api) => (api.env('test') ? TEST_CONFIG : { presets: ['babel-preset-expo'] });
