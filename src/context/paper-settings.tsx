import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps} from 'react';
import type {PaperProvider} from 'react-native-paper';

type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

/** Icons only ever repeat a label, so screen readers pass over them. */
export const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] =
  {
    icon: ({name, size, color}) => (
      <MaterialDesignIcons
        aria-hidden
        selectable={false}
        allowFontScaling={false}
        name={name as IconName}
        size={size}
        color={color}
      />
    ),
  };
