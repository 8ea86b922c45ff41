import type {Figure} from '../money/figures';
import type {Token} from '../text/token';
import {type Face, faceOf} from './faces';
import {found, sizeOf} from './found';
import type {Signs} from './leanings';
import {type Pose, pose} from './poses';

/** In tokens: words further from a figure say nothing of it. */
const REACH = 7;
/** In figures, on either side. */
const NEAR = 5;

const inFull =
  (place: string) =>
  ({word, sort, roles}: Face): string[] =>
    [word, sort, ...roles.map(role => `<${role}>`)].map(
      name => `near:${place} ${name}`,
    );
const inBrief =
  (place: string) =>
  ({sort, roles}: Face): string[] =>
    [sort, ...roles.map(role => `<${role}>`)].map(
      name => `far:${place} ${name}`,
    );

const sideOf = (sign: string): Pose[] => {
  const far = pose(inBrief(sign));
  return Array.from({length: REACH}, (_, at) =>
    at < 2 ? pose(inFull(`${sign}${at + 1}`)) : far,
  );
};
const SIDES = {prev: sideOf('-'), next: sideOf('+')};

const step = (token: Token, way: 'prev' | 'next'): Token => {
  let next = token[way];
  // A figure of several tokens is one neighbour.
  while (next.inFigure && next[way].inFigure) {
    next = next[way];
  }
  return next;
};

const neighbours = (from: Token, way: 'prev' | 'next'): Signs[] => {
  const shown: Signs[] = [];
  let token = from;
  for (const posed of SIDES[way]) {
    token = step(token, way);
    shown.push(posed(faceOf(token)));
    if (token.kind === 'edge') {
      break;
    }
  }
  return shown;
};

const sortOf = (token: Token): string => faceOf(token).sort;

const rankAmong = ({cents}: Figure, others: Figure[]): string => {
  if (others.every(other => other.cents < cents)) {
    return 'largest';
  }
  return others.every(other => other.cents > cents) ? 'smallest' : 'between';
};

const besideOthers = (figure: Figure, figures: Figure[]): Signs[] => {
  const {cents, form, first} = figure;
  const others = figures.filter(other => other !== figure);
  const at = figures.indexOf(figure);
  const place = at === 0 ? 'first' : at === others.length ? 'last' : 'inner';
  const signs = [
    found(form, place, Math.min(figures.length, 4)),
    found(form, place, rankAmong(figure, others)),
  ];
  if (others.reduce((sum, other) => sum + other.cents, 0) === cents) {
    signs.push(found('their sum', Math.min(others.length, 2), place));
  }
  for (const other of others.slice(Math.max(at - NEAR, 0), at + NEAR)) {
    const side = other.first.index < first.index ? 'following' : 'leading';
    const lead = sortOf(other.first.prev);
    signs.push(
      found(form, side, other.form),
      found(side, 'one after', lead),
      found(side, 'one before', sortOf(other.last.next)),
      found(side, lead === sortOf(first.prev) ? 'its like' : 'another'),
    );
  }
  return signs;
};

const besideCount = ({first, last}: Figure, count: Token): Signs[] => [
  found('count', 'at', Math.min(first.index - count.index, 5)),
  found('count', sizeOf(count.value * 100)),
  found('count', 'after', sortOf(count.prev)),
  found('count', 'before', sortOf(count.next)),
  found('counted', 'after', sortOf(first.prev)),
  found('counted', 'before', sortOf(last.next)),
];

/** What bears on whether a figure is part of the amount: its looks, its neighbours and the other figures. */
export const figureSigns = (
  figure: Figure,
  count: Token | undefined,
  figures: Figure[],
): Signs[] => {
  const {first, last, form} = figure;
  const [lead, tail] = [sortOf(first.prev), sortOf(last.next)];
  const size = sizeOf(figure.cents);
  return [
    found(form, size),
    found(form, first.kind),
    found(form, 'after', lead),
    found(form, 'before', tail),
    found(form, last.next.text.endsWith('s') ? 'before a plural' : 'not so'),
    found('between', lead, tail),
    found('after', sortOf(step(first.prev, 'prev')), lead),
    found('before', tail, sortOf(step(last.next, 'next'))),
    found(form === 'bare' ? size : form, 'then', tail),
  ].concat(
    besideOthers(figure, figures),
    count ? besideCount(figure, count) : found('uncounted'),
    neighbours(first, 'prev'),
    neighbours(last, 'next'),
  );
};
