import type {Vocabulary} from '../vocabulary';
import {EVERYDAY} from './everyday';
import {FOOD} from './food';
import {GOALS} from './goals';
import {GOODS} from './goods';
import {GRAMMAR} from './grammar';
import {HEALTH} from './health';
import {LIFE} from './life';
import {NOTES} from './notes';
import {NUMBERS} from './numbers';
import {OCCUPATIONS} from './occupations';
import {PAYMENTS} from './payments';
import {SERVICES} from './services';
import {THINGS} from './things';
import {TIME} from './time';
import {TRADES} from './trades';
import {TRAINING} from './training';
import {WORK} from './work';

export const ENGLISH: Vocabulary[] = [
  EVERYDAY,
  FOOD,
  GOALS,
  GOODS,
  GRAMMAR,
  HEALTH,
  LIFE,
  NOTES,
  NUMBERS,
  OCCUPATIONS,
  PAYMENTS,
  SERVICES,
  THINGS,
  TIME,
  TRADES,
  TRAINING,
  WORK,
];
