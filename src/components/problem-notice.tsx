import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useFormat} from '../context/language-provider';
import {useStoreDispatch, useStoreSelector} from '../store/hooks';
import {problemSeen} from '../store/session';
import {layout, paint} from '../styles';
import {useJournalTheme} from '../themes/theme';
import IconAction from './icon-action';
import Text from './text';
import {useAnnouncement} from './use-announcement';

interface Props {
  /** The dialog that holds it. A dialog covers the screen's own, so only the uppermost is drawn. */
  sheet?: string;
}

/** Tells of any read or write that failed. At the top, where no keyboard hides it. */
const ProblemNotice = ({sheet}: Props) => {
  const format = useFormat();
  const {colors} = useJournalTheme();
  const {top} = useSafeAreaInsets();
  const dispatch = useStoreDispatch();
  const problem = useStoreSelector(state => state.session.problem);
  const uppermost = useStoreSelector(
    state => state.session.sheets[0] === sheet,
  );
  const message = problem && format.problem(problem);
  useAnnouncement(sheet ? null : message);
  return (
    problem &&
    uppermost && (
      <View
        testID="problem"
        style={[
          styles.notice,
          {top: top + 56, backgroundColor: colors.errorContainer},
        ]}>
        <Text
          role="alert"
          variant="bodyMedium"
          style={[layout.fill, paint.ink(colors.onErrorContainer)]}>
          {message}
        </Text>
        <IconAction
          icon="close"
          label={format.t('common.close')}
          color={colors.onErrorContainer}
          onPress={() => dispatch(problemSeen())}
        />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: 12,
    right: 12,
    borderRadius: 16,
    padding: 8,
    paddingLeft: 16,
    flexDirection: 'row',
    alignItems: 'center',
  },
});

export default ProblemNotice;
