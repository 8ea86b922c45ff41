import type {Purse} from '../../domain/wallet-choice';
import {journalApi, reading} from '../journal';
import {readPurse} from './purse.reads';

export const purseApi = journalApi.injectEndpoints({
  endpoints: build => ({
    // The first read of a launch, and so the one that meets a database that will not open.
    purse: build.query(
      reading<void, Purse>(journal => journal.read(readPurse), 'cannotOpen'),
    ),
  }),
});

export const {usePurseQuery} = purseApi;
