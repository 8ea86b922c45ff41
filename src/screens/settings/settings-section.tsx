import type {ReactNode} from 'react';
import {View} from 'react-native';

import FilledCard from '../../components/filled-card';
import Heading from '../../components/heading';

interface Props {
  title: string;
  /** Its rows are options, of which one is chosen. */
  options?: boolean;
  children: ReactNode;
}

const SettingsSection = ({title, options, children}: Props) => (
  <>
    <Heading title={title} />
    <FilledCard flush>
      <View role={options ? 'radiogroup' : 'group'} aria-label={title}>
        {children}
      </View>
    </FilledCard>
  </>
);

export default SettingsSection;
