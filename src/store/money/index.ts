export * from './money.api';
export type {MoneyRow} from './money.lists';
export type {Forecast, MonthFlow, Overview, SearchFigures} from './money.reads';
