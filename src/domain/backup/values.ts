import {z} from 'zod';

import {type Day, dayOf} from '../calendar';
import {readRate} from '../inputs';
import {MAX_AMOUNT_CENTS, MAX_BODY_LENGTH} from '../limits';
import {divideHalfEven, RATE_DECIMALS, rateFromScaled} from '../money';
import type {Rate} from '../records';

export const id = z.string().min(1);
export const text = z.string().max(MAX_BODY_LENGTH);
export const whole = z.int().min(0);
export const flag = z.boolean().default(false);
export const currency = z.string().regex(/^[A-Z]{3}$/);
export const cents = z.int().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS);
export const amount = cents.min(1);

/** Null, also when it is left out. */
export const maybe = <Shape extends z.ZodType>(
  shape: Shape,
): z.ZodDefault<z.ZodNullable<Shape>> => shape.nullable().default(null);

const dayShape = z.iso.date();
const instantShape = z.iso.datetime({offset: true, local: true});

export const instant = z
  .union([instantShape, dayShape])
  .transform(iso => new Date(iso).toISOString());

const UTC_MIDNIGHT = /T00:00(:00(\.0+)?)?Z$/;

/** A time in UTC falls on the phone's day. Midnight UTC, or any other zone, names its own. */
const dayNamedBy = (iso: string): Day =>
  iso.endsWith('Z') && !UTC_MIDNIGHT.test(iso)
    ? dayOf(new Date(iso))
    : iso.slice(0, 10);

export const day = z.union([dayShape, instantShape]).transform(dayNamedBy);

const roundedRate = (decimal: string): Rate => {
  const [units, fraction = ''] = decimal.split('.');
  return rateFromScaled(
    divideHalfEven(
      BigInt(units + fraction + '0'.repeat(RATE_DECIMALS)),
      BigInt('1' + '0'.repeat(fraction.length)),
    ),
  );
};

export const rate = z
  .string()
  .regex(/^\d{1,20}(\.\d{1,30})?$/)
  .transform(roundedRate)
  .refine(rounded => 'value' in readRate(rounded));
