import {type Cursor, type Page, readPage} from '../../domain/paging';
import type {Timer} from '../../domain/records';
import type {Journal} from '../journal';

export const readTimers = (
  journal: Journal,
  _all: void,
  cursor: Cursor,
): Promise<Page<Timer>> =>
  journal.read(tables => readPage(cursor, tables.timers.newestFirst));
