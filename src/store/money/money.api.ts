import type {Usage} from '../../domain/money-usage';
import {journalApi, paging, reading} from '../journal';
import {
  readMoneyRows,
  readMoneySummary,
  readMoneyTile,
  readSearchRows,
} from './money.lists';
import {
  readForecast,
  readOverview,
  readSearchFigures,
  readSubcategories,
  readTrend,
  readUsage,
} from './money.reads';

export const {
  useMoneyOverviewQuery,
  useMoneySubcategoriesQuery,
  useMoneyTrendQuery,
  useMoneyForecastQuery,
  useMoneyUsageQuery,
  useMoneyRowsInfiniteQuery,
  useMoneySummaryQuery,
  useMoneyTileQuery,
  useMoneySearchFiguresQuery,
  useMoneySearchRowsInfiniteQuery,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    moneyOverview: build.query(reading(readOverview)),
    moneySubcategories: build.query(reading(readSubcategories)),
    moneyTrend: build.query(reading(readTrend)),
    moneyForecast: build.query(reading(readForecast)),
    moneyUsage: build.query(reading<void, Usage[]>(readUsage)),
    moneyRows: build.infiniteQuery(paging(readMoneyRows)),
    moneySummary: build.query(reading(readMoneySummary)),
    moneyTile: build.query(reading(readMoneyTile)),
    moneySearchFigures: build.query(reading(readSearchFigures)),
    moneySearchRows: build.infiniteQuery(paging(readSearchRows)),
  }),
});
