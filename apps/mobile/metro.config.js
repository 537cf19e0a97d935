const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  // NativeWind defaults to 14, which would shrink every spacing class below its Tailwind size.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
