import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {OptionRow, SectionHeader, spacing, Text} from '../../../design-system';
import {selectMaterials} from '../../../sync';
import {MATERIAL_ICONS} from '../../materials';

export default function MaterialPicker({title: sectionTitle, materialIds, onToggle}) {
  const {t} = useTranslation('mail');
  const materials = useSelector(selectMaterials);
  const counts = {selectedCount: materialIds.length, maxCount: LIMITS.materialsPerMail};
  const isFull = materialIds.length >= LIMITS.materialsPerMail;
  const hasMaterials = materials.length > 0;
  return (
    <View style={styles.list}>
      <SectionHeader
        title={sectionTitle}
        detail={hasMaterials && t('compose.selectedCount', counts)}
      />
      {materials.map(({id, kind, title}) => (
        <OptionRow
          key={id}
          role="checkbox"
          icon={MATERIAL_ICONS[kind]}
          label={title}
          isSelected={materialIds.includes(id)}
          isDisabled={isFull && !materialIds.includes(id)}
          onPress={() => onToggle(id)}
        />
      ))}
      {(isFull || !hasMaterials) && (
        <Text variant="bodySmall" color="textSecondary">
          {t(isFull ? 'compose.full' : 'compose.noMaterials', counts)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
});
