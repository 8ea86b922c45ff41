// The production preview in Chromium, for the scripts that time it and picture it.
const {mkdtempSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const {join} = require('node:path');
const {chromium} = require('@playwright/test');

const {drive} = require('../__tests__/browser/journal');
const {launchOptions} = require('./chromium');

/** Builds and serves the preview for as long as `work` takes. */
exports.withPreview = async work => {
  const {build, preview} = await import('vite');
  const config = {
    configFile: 'web/vite.config.mjs',
    build: {outDir: '../build/web-scripts'},
  };
  await build(config);
  const server = await preview({...config, preview: {port: 0}});
  try {
    return await work(server.resolvedUrls.local[0]);
  } finally {
    await server.close();
  }
};

/** A new browser profile on disk, where the preview's database is then a real file. */
exports.withApp = async (options, work) => {
  const profile = mkdtempSync(join(tmpdir(), 'journal-browser-'));
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    ...options,
  });
  try {
    return await work(drive(context.pages()[0]));
  } finally {
    await context.close();
    rmSync(profile, {recursive: true});
  }
};
