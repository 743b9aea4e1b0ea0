import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const styleSheet = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
  {
    cwd: path.resolve(__dirname, '../../..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

/** Resolves `className` through NativeWind's native runtime, which is inactive under Jest by default. */
export function enableNativeStyles() {
  setupAllComponents();
  registerCSS(styleSheet, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
}
