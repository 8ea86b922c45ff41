import {StyleSheet} from 'react-native';

export const fields = StyleSheet.create({
  box: {
    minHeight: 50,
    borderWidth: 1,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  value: {minHeight: 48, paddingHorizontal: 12, paddingVertical: 11},
  long: {minHeight: 96, textAlignVertical: 'top'},
  suffix: {paddingRight: 12},
});
