import type {Amount} from '../money/amount';
import type {Face} from './faces';
import {type Signs, signsNamed} from './leanings';

/** A way in which a face can stand in a sentence: it gives the signs that the face then shows. */
export type Pose = (face: Face) => Signs;

let poses = 0;

export const pose = (namesOf: (face: Face) => string[]): Pose => {
  const slot = poses++;
  return face => (face.posed[slot] ??= signsNamed(namesOf(face)));
};

type Sides = Record<'before' | 'after', Pose>;

/**
 * The side of the price tells "paid 20 for the bike" from "the bike paid 20". With no currency,
 * the words say whether it is a price at all, and a large figure means other things than a small one.
 */
const besidePrice = (...looks: string[]): Sides => {
  const on = (side: string): Pose =>
    pose(face => [
      ...face.names,
      `side:${side} ${face.word}`,
      ...[side, ...looks].flatMap(look =>
        face.roles.map(role => `beside:${look} ${role}`),
      ),
      ...(looks.includes('large') ? [`side:large ${face.word}`] : []),
    ]);
  return {before: on('before'), after: on('after')};
};

/** In cents. */
const LARGE = 80_000;

const NAMED = {small: besidePrice(), large: besidePrice('large')};
const BARE = {small: besidePrice('bare'), large: besidePrice('bare', 'large')};

export const sidesOf = ({form, cents}: Amount): Sides => {
  const sizes = form === 'named' ? NAMED : BARE;
  return cents < LARGE ? sizes.small : sizes.large;
};

const atPlace = (place: string): Pose =>
  pose(({word, roles}) =>
    [word, ...roles.map(role => `<${role}>`)].map(name => `${place}:${name}`),
  );

export const FIRST = atPlace('first');
export const LAST = atPlace('last');
/** Just before the price, and just after it. */
export const LEAD = atPlace('lead');
export const TAIL = atPlace('tail');
