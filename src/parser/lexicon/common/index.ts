import type {Vocabulary} from '../vocabulary';
import {BRANDS} from './brands';
import {DISHES} from './dishes';
import {EMOJI} from './emoji';
import {MEDICINES} from './medicines';
import {SYMBOLS} from './symbols';
import {WORKOUTS} from './workouts';

export const COMMON: Vocabulary[] = [
  BRANDS,
  DISHES,
  EMOJI,
  MEDICINES,
  SYMBOLS,
  WORKOUTS,
];
