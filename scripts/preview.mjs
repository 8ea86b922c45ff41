// Builds the browser preview and serves it on this machine only.
import {parseArgs} from 'node:util';
import {build, preview} from 'vite';

const {values} = parseArgs({
  options: {port: {type: 'string', default: '5173'}},
});
const configFile = 'web/vite.config.mjs';

await build({configFile});
const server = await preview({
  configFile,
  preview: {port: Number(values.port)},
});
console.log(`Life Journal is at ${server.resolvedUrls.local[0]}`);
