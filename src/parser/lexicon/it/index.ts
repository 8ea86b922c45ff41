import type {Vocabulary} from '../vocabulary';
import {EVERYDAY} from './everyday';
import {GOALS} from './goals';
import {GRAMMAR} from './grammar';
import {HEALTH} from './health';
import {INCOME} from './income';
import {LIFE} from './life';
import {NOTES} from './notes';
import {NUMBERS} from './numbers';
import {PAYMENTS} from './payments';
import {SPENDING_BILLS} from './spending-bills';
import {SPENDING_CARE} from './spending-care';
import {SPENDING_FAMILY} from './spending-family';
import {SPENDING_FOOD} from './spending-food';
import {SPENDING_HOME} from './spending-home';
import {SPENDING_LEISURE} from './spending-leisure';
import {SPENDING_SHOPPING} from './spending-shopping';
import {SPENDING_SUPPLIES} from './spending-supplies';
import {SPENDING_TRANSPORT} from './spending-transport';
import {TIME} from './time';
import {TRAINING} from './training';
import {WORK} from './work';

export const ITALIAN: Vocabulary[] = [
  EVERYDAY,
  GOALS,
  GRAMMAR,
  HEALTH,
  INCOME,
  LIFE,
  NOTES,
  NUMBERS,
  PAYMENTS,
  SPENDING_BILLS,
  SPENDING_CARE,
  SPENDING_FAMILY,
  SPENDING_FOOD,
  SPENDING_HOME,
  SPENDING_LEISURE,
  SPENDING_SHOPPING,
  SPENDING_SUPPLIES,
  SPENDING_TRANSPORT,
  TIME,
  TRAINING,
  WORK,
];
