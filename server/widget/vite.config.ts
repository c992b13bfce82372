import { defineConfig } from 'vite';

export default defineConfig({
  logLevel: 'warn',
  build: {
    outDir: '../build/widget',
    // A running server keeps serving the previous bundle during a rebuild.
    emptyOutDir: false,
    lib: { entry: 'main.tsx', name: 'KontorWidget', formats: ['iife'], fileName: () => 'widget.js' },
  },
});
