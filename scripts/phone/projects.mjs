import assert from 'node:assert/strict';
import {basename} from 'node:path';
import {filesUnder, reactNative, read} from './tools.mjs';

const RELEASE_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'RECORD_AUDIO'];

const captured = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const permissionsIn = path =>
  captured(read(path), /<uses-permission[^>]*name="[\w.]*\.(\w+)"/g);

/** A library that is added or updated can bring INTERNET or another permission with it. */
const checkPermissions = libraries => {
  const asked = ['android/app', ...libraries.map(it => it.sourceDir)]
    .flatMap(folder =>
      filesUnder(`${folder}/src`, /^main.AndroidManifest\w*\.xml$/),
    )
    .flatMap(permissionsIn);
  const removed = permissionsIn('android/app/src/release/AndroidManifest.xml');
  assert.deepEqual(
    [...new Set(asked)].filter(name => !removed.includes(name)).sort(),
    RELEASE_PERMISSIONS,
  );
};

const checkXcodeProject = project => {
  const plist = read('ios/LifeJournal/Info.plist');
  for (const path of filesUnder('ios/LifeJournal', /\.(swift|mm)$/)) {
    const entry = `${basename(path)} in Sources */,`;
    assert.ok(project.includes(entry), `Xcode does not compile ${path}.`);
  }
  for (const font of filesUnder('assets', /\.ttf$/).map(it => basename(it))) {
    assert.ok(
      project.includes(`${font} in Resources */,`) && plist.includes(font),
      `iOS does not bundle ${font}.`,
    );
  }
  for (const path of filesUnder('ios/LifeJournal', /InfoPlist\.strings$/)) {
    assert.deepEqual(
      captured(read(path), /"(\w+UsageDescription)"/g),
      captured(plist, /<key>(\w+UsageDescription)</g),
      `${path} does not have the permission texts of Info.plist.`,
    );
  }
};

export const checkProjects = async () => {
  const {project, dependencies} = JSON.parse(await reactNative(['config']));
  assert.ok(project.android && project.ios, 'Autolinking finds no project.');
  checkPermissions(
    Object.values(dependencies).flatMap(it => it.platforms.android ?? []),
  );

  const xcode = read('ios/LifeJournal.xcodeproj/project.pbxproj');
  checkXcodeProject(xcode);

  const versions = new Set([
    ...captured(read('android/app/build.gradle'), /versionName "(.*)"/g),
    ...captured(xcode, /MARKETING_VERSION = (.*);/g),
  ]);
  assert.deepEqual([...versions], [JSON.parse(read('package.json')).version]);
};
