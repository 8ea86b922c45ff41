export * from './money.api';
export type {MoneyRow, Movement} from './money.lists';
export type {Forecast, MonthFlow, Overview, SearchFigures} from './money.reads';
