import {useCallback, useState} from 'react';

import Heading from '../../components/heading';
import StatRow from '../../components/stat-row';
import {useFormat} from '../../context/language-provider';
import {entryDay} from '../../domain/draft';
import type {ListedEntry} from '../../domain/lists';
import type {HealthKind} from '../../domain/records';
import {useHealthSummaryQuery, useHealthTrendsQuery} from '../../store/lists';
import type {ListProps} from '../categories/category-view';
import EntryList from '../categories/entry-list';
import {useListScope} from '../categories/use-list-scope';
import {useMonthView} from '../categories/use-month-view';
import HealthRow from './health-row';
import KindFilter from './kind-filter';
import Trends from './trends';

const HealthList = ({month}: ListProps) => {
  const {t, day, number, duration} = useFormat();
  const scope = useListScope(month);
  const view = useMonthView(scope.month);
  const [healthKind, setKind] = useState<HealthKind | null>(null);
  const {data} = useHealthSummaryQuery(view);
  const {data: trends = []} = useHealthTrendsQuery(view);
  const openCharts = useCallback(() => setKind('measurement'), []);

  const stats = data && [
    {
      label: t('lists.counts.logged', {count: data.sections.log}),
      figure: number(data.sections.log),
    },
    {
      label: t('lists.counts.visits', {count: data.visits}),
      figure: number(data.visits),
    },
    {
      label: t('lists.health.meanSleep'),
      figure: data.sleepSec === null ? '–' : duration(data.sleepSec),
    },
  ];
  const charts = trends.length > 0 && healthKind === 'measurement';
  const glance = trends.length > 0 && healthKind === null && (
    <Trends trends={trends} onOpen={openCharts} />
  );

  // The trends stand between what is coming and the log.
  const renderAboveDays = (row: ListedEntry, above?: ListedEntry) => {
    const starts = above?.section !== row.section;
    const date = entryDay(row.entry);
    return (
      <>
        {starts && row.section === 'log' && glance}
        {(starts || date !== entryDay(above.entry)) && (
          <Heading title={day(date)} />
        )}
      </>
    );
  };

  return (
    <EntryList
      category="health"
      scope={scope}
      filter={{healthKind}}
      emptyTitle={healthKind ? t('lists.health.noneOfKind') : undefined}
      summary={
        <>
          {stats && data.count > 0 && <StatRow stats={stats} />}
          <KindFilter kind={healthKind} onChange={setKind} />
          {charts && <Trends trends={trends} />}
          {data?.sections.log === 0 && glance}
        </>
      }
      renderAboveDays={renderAboveDays}
      renderRow={({entry, section}) => (
        <HealthRow entry={entry} coming={section === 'coming'} />
      )}
    />
  );
};

export default HealthList;
