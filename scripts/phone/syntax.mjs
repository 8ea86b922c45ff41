import assert from 'node:assert/strict';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {filesUnder, read} from './tools.mjs';

const firstFault = node => {
  const children = node.children();
  const {start, end} = node.range();
  // The parser mends a missing token by inventing an empty one.
  const invented = start.index === end.index && !node.isNamed();
  return node.kind() === 'ERROR' || invented
    ? node
    : children.map(firstFault).find(Boolean);
};

/** Grammar only: names and types need the platforms' SDKs. */
export const checkSyntax = () => {
  registerDynamicLanguage({kotlin, swift});
  const sources = [
    ...filesUnder('android/app/src', /\.kt$/),
    ...filesUnder('ios/LifeJournal', /\.swift$/),
  ];
  const faults = sources.flatMap(path => {
    const language = path.endsWith('.kt') ? 'kotlin' : 'swift';
    const fault = firstFault(parse(language, read(path)).root());
    return fault ? [`${path}:${fault.range().start.line + 1}`] : [];
  });
  assert.deepEqual(faults, []);
};
