import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { cssVariables } from '../core/theme/cssVariables';

const TOKENS = 'virtual:tokens.css';

/** Makes the app's design tokens part of the style sheet, so that the first paint has them. */
const designTokens: Plugin = {
  name: 'design-tokens',
  resolveId: (id) => (id === TOKENS ? `\0${TOKENS}` : null),
  load: (id) => (id === `\0${TOKENS}` ? cssVariables : null),
};

export default defineConfig({
  plugins: [react(), designTokens],
  build: {
    outDir: '../dist/website',
    emptyOutDir: true,
    // React changes less often than the pages, so browsers can keep it across releases.
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [{ name: 'react', test: /node_modules[\\/]react-(dom|router)[\\/]/ }],
        },
      },
    },
  },
});
