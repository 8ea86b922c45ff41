import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Icon from '../../../components/icon';
import IconBadge from '../../../components/icon-badge';
import Text from '../../../components/text';
import Touchable from '../../../components/touchable';
import {useFormat} from '../../../context/language-provider';
import {groupName} from '../../../domain/money-groups';
import {layout, textRoom} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';
import {groupIcon} from '../group-icons';

interface Props {
  group: string;
  opened: boolean;
  onOpen(group: string | null): void;
}

/** The half of a row that has no figures, and so is seldom rendered again. */
const GroupToggle = ({group, opened, onOpen}: Props) => {
  const {language} = useFormat();
  const {colors} = useJournalTheme();
  return (
    <Touchable
      aria-expanded={opened}
      onPress={() => onOpen(opened ? null : group)}
      testID={`breakdown-${group}`}
      style={styles.toggle}>
      <IconBadge icon={groupIcon(group)} />
      <View style={styles.name}>
        <Text variant="titleSmall" style={layout.shrink}>
          {groupName(group, language)}
        </Text>
        <Icon
          source={opened ? 'chevron-up' : 'chevron-down'}
          size={18}
          color={colors.onSurfaceVariant}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  toggle: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingTop: 8,
    paddingLeft: 16,
  },
  name: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingBottom: 12 + textRoom(16),
  },
});

export default memo(GroupToggle);
