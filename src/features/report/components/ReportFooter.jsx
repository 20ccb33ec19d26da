import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Row, spacing} from '../../../design-system';
import {ROUTES} from '../../../navigation/routes';
import {SendMaterialButton} from '../../mail';

/** The main actions of Lead detail. `stages` come from `useReportStages`. */
export default function ReportFooter({lead, stages}) {
  const {t} = useTranslation('report');
  const navigation = useNavigation();
  const isStarted = lead.answers.length > 0 || stages.some(stage => stage.isDone);

  if (stages.every(stage => stage.isDone)) {
    return <SendMaterialButton lead={lead} />;
  }
  return (
    <Row align="stretch">
      {/* Half of a narrow screen has no room for the icon. */}
      <SendMaterialButton lead={lead} icon={null} variant="secondary" style={styles.button} />
      <Button
        label={t(isStarted ? 'continue' : 'start')}
        onPress={() => navigation.navigate(ROUTES.REPORT, {leadId: lead.id})}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, paddingHorizontal: spacing.sm},
});
