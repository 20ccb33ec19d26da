import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../tokens/layout';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with a divider between each two. */
export default function ListGroup({style, children}) {
  return (
    <Card isPadded={false} style={[styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs},
});
