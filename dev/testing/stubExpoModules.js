/**
 * Makes Expo's libraries receive `stubs[name]` as their native module, so that their JavaScript
 * runs as it does on a phone. Call it before requiring them. Returns `stubs`.
 */
export function stubExpoModules(stubs) {
  const expoModulesCore = require('expo-modules-core');
  for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requireDefault = expoModulesCore[functionName];
    expoModulesCore[functionName] = (name) => stubs[name] ?? requireDefault(name);
  }
  return stubs;
}
