import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {GradientSurface, LargeHeader, Row, Screen, Text, useTheme} from '../../../design-system';
import {CalendarPlus} from '../../../design-system/icons';
import {SaveFooter} from '../../../forms';
import {selectTeam, useSession} from '../../../sync';
import {AccountMenuButton} from '../../settings';
import {useEventForm} from '../useEventForm';
import EventFields from './EventFields';

/** A new team's first screen. The form is prefilled, so one tap leads to the Leads tab. */
export default function FirstEventForm() {
  const {t} = useTranslation('events');
  const {colors} = useTheme();
  const session = useSession();
  const team = useSelector(selectTeam);
  const form = useEventForm({
    draftValues: {name: t('first.defaultName', {year: new Date().getFullYear()})},
    onSaved: session.changeEvent,
  });
  return (
    <Screen
      header={
        <LargeHeader
          title={t('first.title')}
          subtitle={team.name}
          actions={<AccountMenuButton />}
        />
      }
      footer={<SaveFooter form={form} label={t('first.submit')} />}>
      <GradientSurface>
        <Row>
          <CalendarPlus size={20} color={colors.onPrimary} />
          <Text role="heading" variant="subheading" color="onPrimary" style={styles.heading}>
            {t('first.heading')}
          </Text>
        </Row>
        <Text variant="bodySmall" color="onPrimary">
          {t('first.message')}
        </Text>
      </GradientSurface>
      <EventFields control={form.control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {flex: 1},
});
