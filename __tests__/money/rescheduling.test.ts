import {nextDueAfterEdit} from '../../src/domain/dues';

const TODAY = '2027-01-11';

test.each([
  [
    'a month already paid',
    'monthly',
    '2026-11-05',
    '2027-02-05',
    '2026-11-15',
    '2027-02-15',
  ],
  [
    'a month still to pay',
    'monthly',
    '2026-11-21',
    '2027-01-21',
    '2026-11-11',
    '2027-01-11',
  ],
  [
    'nothing paid yet',
    'monthly',
    '2027-02-21',
    '2027-02-21',
    '2027-01-11',
    '2027-01-11',
  ],
  [
    'a year already paid',
    'yearly',
    '2027-01-05',
    '2028-01-05',
    '2027-03-05',
    '2028-03-05',
  ],
  [
    'a week already paid',
    'weekly',
    '2027-01-11',
    '2027-01-18',
    '2027-01-13',
    '2027-01-20',
  ],
])(
  'moving the day of a subscription with %s charges it once',
  (_, frequency, startDate, nextDue, newStart, expected) => {
    const before = {frequency, startDate, nextDue, active: true};
    expect(
      nextDueAfterEdit(before, {...before, startDate: newStart}, TODAY),
    ).toBe(expected);
  },
);
