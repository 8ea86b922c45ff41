import type {ComponentType} from 'react';
import {type CellRendererProps, StyleSheet, View} from 'react-native';

import {isKey} from '../domain/paging';
import {layout} from '../styles';

/** A list's cell. That of a row which was let go keeps its height, so that nothing jumps. */
export const createListCell = <Row,>(): ComponentType<
  CellRendererProps<Row>
> => {
  const heights = new Map<string, number>();
  return function ListCell({cellKey, item, style, onLayout, ...cell}) {
    return (
      <View
        {...cell}
        onLayout={event => {
          const {height} = event.nativeEvent.layout;
          // A hidden screen measures nothing.
          if (height > 0) {
            heights.set(cellKey, height);
          }
          onLayout?.(event);
        }}
        style={[
          style,
          layout.cell,
          styles.upright,
          isKey(item) && {height: heights.get(cellKey)},
        ]}
      />
    );
  };
};

// An inverted list reverses what is in its cells too.
const styles = StyleSheet.create({upright: {flexDirection: 'column'}});
