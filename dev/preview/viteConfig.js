import { transformAsync } from '@babel/core';
import path from 'node:path';
import { normalizePath, transformWithOxc } from 'vite';

const ROOT = import.meta.dirname;
const OUR_SOURCE = [ROOT, path.join(ROOT, '../../mobile/src')].map(
  (folder) => `${normalizePath(folder)}/**/*.js`,
);

// React Native libraries keep their browser code in `.web.js` files.
const extensions = ['.web.js', '.js', '.mjs', '.json'];
const moduleTypes = { '.js': 'jsx' };

/** Does for our source what Metro does: reads `.js` as JSX, and compiles the worklets that drive gestures. */
const reactNativeSource = {
  name: 'react-native-source',
  enforce: 'pre',
  transform: {
    filter: { id: OUR_SOURCE },
    async handler(source, filename) {
      const { code, map } = await transformWithOxc(source, filename, { lang: 'jsx' });
      if (!/react-native-(reanimated|gesture-handler)|'worklet'/.test(source)) return { code, map };
      const compiled = await transformAsync(code, {
        filename,
        configFile: false,
        inputSourceMap: map,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: compiled.code, map: compiled.map };
    },
  },
};

export const viteConfig = (mode) => ({
  configFile: false,
  root: ROOT,
  mode,
  logLevel: 'warn',
  plugins: [reactNativeSource],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // Our transform adds this import after Vite's scan. Found late, it would load React twice on a first run.
    include: ['react/jsx-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: { rolldownOptions: { moduleTypes } },
});
