import {View} from 'react-native';
import {maxWidths} from '../tokens/layout';

export const COLUMN_STYLE = {width: '100%', maxWidth: maxWidths.content, alignSelf: 'center'};

/** Centers `children` at a readable width in a wide window. */
export default function ContentColumn({style, children}) {
  return <View style={[COLUMN_STYLE, style]}>{children}</View>;
}
