import {memo, useState} from 'react';

import {useFormat} from '../../../context/language-provider';
import type {Overview} from '../../../store/money';
import GroupRow from './group-row';
import SectionCard from './section-card';

interface Props {
  overview: Overview;
  /** What the rows below the first screenful show meanwhile. */
  earlier: Overview;
}

const ROWS_IN_SIGHT = 3;

const rowsOf = ({month, flow, groups}: Overview) =>
  groups.map(({name, cents}) => ({
    month,
    group: name,
    cents,
    spending: flow.expense,
  }));

const Breakdown = ({overview, earlier}: Props) => {
  const {t} = useFormat();
  const [opened, setOpened] = useState<string | null>(null);
  const rows = rowsOf(overview);
  if (rows.length > ROWS_IN_SIGHT) {
    rows.splice(
      ROWS_IN_SIGHT,
      Infinity,
      ...rowsOf(earlier).slice(ROWS_IN_SIGHT),
    );
  }
  // Keyed by rank, since changing a row's words is quicker than moving it.
  return rows.length > 0 ? (
    <SectionCard title={t('money.breakdown.title')}>
      {rows.map((row, rank) => (
        <GroupRow
          {...row}
          key={rank}
          opened={row.group === opened}
          onOpen={setOpened}
        />
      ))}
    </SectionCard>
  ) : null;
};

export default memo(Breakdown);
