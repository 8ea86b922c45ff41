// Checks all of the phone builds that can be checked without the platforms' SDKs.
// Usage: node scripts/check-phone.mjs [syntax] [projects] [codegen] [android] [ios]
import {checkBundle} from './phone/bundle.mjs';
import {checkCodegen} from './phone/codegen.mjs';
import {checkProjects} from './phone/projects.mjs';
import {checkSyntax} from './phone/syntax.mjs';

const CHECKS = {
  syntax: checkSyntax,
  projects: checkProjects,
  codegen: checkCodegen,
  android: () => checkBundle('android'),
  ios: () => checkBundle('ios'),
};

const chosen = process.argv.slice(2);
for (const name of chosen.length > 0 ? chosen : Object.keys(CHECKS)) {
  try {
    await CHECKS[name]();
    console.log(`ok    ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n${error.message}`);
    process.exitCode = 1;
  }
}
