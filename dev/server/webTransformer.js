const reactNativeTransformer = require("@react-native/metro-babel-transformer");

/** Metro inlines the `native` entry of `Platform.select` on every platform, the web included. */
function createNativeEntryRemover() {
  return {
    visitor: {
      CallExpression({ node }) {
        const isPlatformSelect =
          node.callee.object?.name === "Platform" && node.callee.property.name === "select";
        const [options] = node.arguments;
        if (isPlatformSelect && options.type === "ObjectExpression") {
          options.properties = options.properties.filter(({ key }) => key?.name !== "native");
        }
      },
    },
  };
}

module.exports = {
  ...reactNativeTransformer,
  transform: (input) =>
    reactNativeTransformer.transform({
      ...input,
      plugins: [...input.plugins, createNativeEntryRemover],
    }),
};
