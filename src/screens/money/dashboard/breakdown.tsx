import {memo, useState} from 'react';

import {useFormat} from '../../../context/language-provider';
import type {Overview} from '../../../store/money';
import GroupRow from './group-row';
import SectionCard from './section-card';

interface Props {
  overview: Overview;
}

const Breakdown = ({overview: {month, flow, groups}}: Props) => {
  const {t} = useFormat();
  const [opened, setOpened] = useState<string | null>(null);
  return groups.length > 0 ? (
    <SectionCard title={t('money.breakdown.title')}>
      {groups.map(({name, cents}) => (
        <GroupRow
          key={name}
          month={month}
          group={name}
          cents={cents}
          spending={flow.expense}
          opened={name === opened}
          onOpen={setOpened}
        />
      ))}
    </SectionCard>
  ) : null;
};

export default memo(Breakdown);
