import type {Category} from '../../domain/categories';
import type {EntryCategory} from '../../domain/lists';
import {
  type MonthView,
  useEntryListInfiniteQuery,
  useGoalSummaryQuery,
  useHealthSummaryQuery,
  useHealthTrendsQuery,
  useLifeSummaryQuery,
  useNoteSummaryQuery,
} from '../../store/lists';
import {
  useMoneyRowsInfiniteQuery,
  useMoneySummaryQuery,
} from '../../store/money';
import {
  useSessionsInfiniteQuery,
  useTrainingTotalsQuery,
} from '../../store/training';
import {useWorkInfiniteQuery, useWorkTotalsQuery} from '../../store/work';

export const NO_FILTER = {day: null, starred: false, healthKind: null};

const useEntries = (category: EntryCategory, view: MonthView): void => {
  useEntryListInfiniteQuery({...view, ...NO_FILTER, category, search: ''});
};

/** What each list asks for a month with no filter on, so that it can be read ahead. */
export const MONTH_READS: Record<Category, (view: MonthView) => void> = {
  life: function useLife(view) {
    useEntries('life', view);
    useLifeSummaryQuery(view);
  },
  money: function useMoney(view) {
    useMoneyRowsInfiniteQuery({...view, filter: {}, search: ''});
    useMoneySummaryQuery({month: view.month, filter: {}});
  },
  note: function useNote(view) {
    useEntries('note', view);
    useNoteSummaryQuery(view);
  },
  training: function useTraining({month}) {
    useSessionsInfiniteQuery({month, search: ''});
    useTrainingTotalsQuery(month);
  },
  goals: function useGoals(view) {
    useEntries('goals', view);
    useGoalSummaryQuery(view);
  },
  work: function useWork(view) {
    useWorkInfiniteQuery({month: view.month, search: ''});
    useWorkTotalsQuery(view);
  },
  health: function useHealth(view) {
    useEntries('health', view);
    useHealthSummaryQuery(view);
    useHealthTrendsQuery(view);
  },
};
