import assert from 'node:assert/strict';
import {emptyBuildFolder, filesUnder, read, run} from './tools.mjs';

const {codegenConfig} = JSON.parse(read('package.json'));

const only = (folder, name) => {
  const [path] = filesUnder(folder, new RegExp(`(^|[\\\\/])${name}$`));
  assert.ok(path, `There is no ${name} under ${folder}.`);
  return read(path);
};

const all = (text, pattern) => [...text.matchAll(pattern)];
const squeezed = text => text.replace(/\s+/g, '');

const KOTLIN_TYPES = {boolean: 'Boolean', double: 'Double'};

const checkKotlin = (generated, module) => {
  const spec = only(generated, `${module}Spec.java`);
  const source = only('android/app/src', `${module.slice(6)}Module.kt`);
  const {javaPackageName} = codegenConfig.android;
  assert.ok(source.includes(`import ${javaPackageName}.${module}Spec`));
  assert.ok(
    only('android/app/src', 'JournalPackage.kt').includes(`${module}Spec.NAME`),
    `${module} is not in the Android package.`,
  );
  for (const [, name, list] of all(spec, /abstract void (\w+)\((.*)\);/g)) {
    const parameters = all(list, /(\w+) (\w+)/g).map(
      ([, type, parameter]) => `${parameter}:${KOTLIN_TYPES[type] ?? type}`,
    );
    assert.ok(
      squeezed(source)
        .replaceAll(',)', ')')
        .includes(`overridefun${name}(${parameters})`),
      `Kotlin lacks ${module}.${name}(${parameters}).`,
    );
  }
};

const checkObjectiveC = (generated, module, className) => {
  const header = only(`${generated}/ios`, `${codegenConfig.name}.h`);
  const source = only('ios/LifeJournal', `${className}.mm`);
  const [protocol] = header.match(`@protocol ${module}Spec [^@]*`);
  assert.ok(source.includes(`@implementation ${className}`));
  for (const [signature] of all(protocol, /- \([^;]*/g)) {
    assert.ok(
      squeezed(source).includes(`${squeezed(signature)}{`),
      `${className} lacks ${signature}`,
    );
  }
};

/** Runs codegen, then holds each native module's methods against its output. */
export const checkCodegen = async () => {
  const generated = emptyBuildFolder('phone/codegen');
  for (const platform of ['android', 'ios']) {
    const output = await run(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', '.', '--targetPlatform', platform],
      ...['--outputPath', `${generated}/${platform}`],
    ]);
    // The script reports some failures and still exits with 0.
    assert.doesNotMatch(output, /\bError:/);
  }
  const modules = codegenConfig.ios.modulesProvider;
  for (const [module, className] of Object.entries(modules)) {
    checkKotlin(generated, module);
    checkObjectiveC(generated, module, className);
  }
};
