import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const here = path => fileURLToPath(new URL(path, import.meta.url));

// op-sqlite's worker imports the .wasm file as Metro would; Vite wants its address.
const sqliteWasmAddress = () => ({
  name: 'sqlite-wasm-address',
  enforce: 'pre',
  load: id =>
    id.includes('opsqlite-web-wasm-asset')
      ? "export {default} from '@sqlite.org/sqlite-wasm/sqlite3.wasm?url';"
      : null,
});

// rnw() makes `global` mean `window`, which a worker does not have.
const globalInWorkers = {
  name: 'global-in-workers',
  config: () => ({define: {global: 'globalThis'}}),
};

export default defineConfig({
  root: here('.'),
  plugins: [sqliteWasmAddress(), rnw(), globalInWorkers],
  resolve: {
    // Otherwise Italian is registered on a second copy of moment.
    alias: [{find: /^moment\/locale\//, replacement: 'moment/dist/locale/'}],
  },
  worker: {format: 'es', plugins: () => [sqliteWasmAddress()]},
  logLevel: 'error',
  build: {
    outDir: here(`../build/${process.env.PREVIEW_BUILD ?? 'web'}`),
    emptyOutDir: true,
    reportCompressedSize: false,
  },
  preview: {host: '127.0.0.1', strictPort: true},
});
