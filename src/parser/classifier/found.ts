import {type Signs, signsNamed} from './leanings';

type Part = string | number;

/** Names are looked up part by part, since joining them for every sentence would cost more than weighing them. */
interface Branch {
  name: string;
  signs: Signs | null;
  further: Map<Part, Branch> | null;
}

const ROOT: Branch = {name: 'found:', signs: null, further: null};

const follow = (from: Branch, part: Part | undefined): Branch => {
  if (part === undefined) {
    return from;
  }
  const further = (from.further ??= new Map());
  let branch = further.get(part);
  if (!branch) {
    const name = from === ROOT ? from.name + part : `${from.name} ${part}`;
    branch = {name, signs: null, further: null};
    further.set(part, branch);
  }
  return branch;
};

/** The sign of something that a reader found, as against a word. */
export const found = (what: Part, which?: Part, how?: Part): Signs => {
  const branch = follow(follow(follow(ROOT, what), which), how);
  return (branch.signs ??= signsNamed([branch.name]));
};

/** An amount's order of size, in steps of about three times. */
export const sizeOf = (cents: number): number =>
  Math.min(Math.floor(2 * Math.log10(Math.max(cents || 0, 10) / 100)), 12);
