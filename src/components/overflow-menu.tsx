import {useState} from 'react';
import {Platform, View} from 'react-native';
import {Menu} from 'react-native-paper';

import {useFormat} from '../context/language-provider';
import IconAction from './icon-action';

export interface MenuAction {
  label: string;
  icon: string;
  onPress(): void;
  testID?: string;
}

interface Props {
  actions: MenuAction[];
}

const MORE_ICON = Platform.OS === 'ios' ? 'dots-horizontal' : 'dots-vertical';

const OverflowMenu = ({actions}: Props) => {
  const {t} = useFormat();
  const [open, setOpen] = useState(false);
  const button = (
    <IconAction
      icon={MORE_ICON}
      label={t('common.more')}
      onPress={() => setOpen(true)}
      testID="more"
    />
  );
  // Paper's menu measures and listens even while closed, which a long list would feel.
  return open ? (
    <Menu
      visible
      anchor={button}
      anchorPosition="bottom"
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={() => setOpen(false)}>
      <View role="menu">
        {actions.map(({label, icon, onPress, testID}) => (
          <Menu.Item
            key={label}
            title={label}
            leadingIcon={icon}
            testID={testID}
            onPress={() => {
              setOpen(false);
              onPress();
            }}
          />
        ))}
      </View>
    </Menu>
  ) : (
    button
  );
};

export default OverflowMenu;
