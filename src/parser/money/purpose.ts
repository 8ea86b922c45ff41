import {groupOf} from '../../domain/money-groups';
import type {TransactionType} from '../../domain/records';
import {likeliestGroup} from '../classifier/groups';
import type {Findings} from '../findings';
import {purposesNamed} from './purposes-named';
import {type Purpose, purposeTaught} from './taught';

export const purposeOf = (
  findings: Findings,
  direction: TransactionType,
): Purpose => {
  if (direction === 'transfer') {
    return {group: null, subcategory: null};
  }
  const taught = purposeTaught(
    findings.sentence,
    direction,
    findings.lessons.found,
  );
  if (taught) {
    return taught;
  }
  const named = purposesNamed(findings, direction);
  const group = likeliestGroup(findings, direction, named[0]);
  return {group, subcategory: named.find(id => groupOf(id) === group) ?? null};
};
