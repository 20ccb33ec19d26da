import {View} from 'react-native';
import ListRow from './ListRow';
import Sheet from './Sheet';

/**
 * `actions` is `[{label, icon, description?, isDestructive?, isDisabled?, onPress}]`; falsy entries
 * are skipped. A choice calls `onClose`, then the action's `onPress`.
 */
export default function ActionSheet({actions, onClose, ...sheetProps}) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View>
        {actions.filter(Boolean).map(action => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'neutral'}
            isDisabled={action.isDisabled}
            hasChevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
