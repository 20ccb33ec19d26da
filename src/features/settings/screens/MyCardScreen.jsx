import {createMemberVCard} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {TeamMark} from '../../../components';
import {
  Banner,
  Card,
  GradientSurface,
  Header,
  IconButton,
  QrCode,
  Screen,
  spacing,
  Text,
} from '../../../design-system';
import {Pencil} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {selectCurrentMember, selectTeam} from '../../../sync';

export default function MyCardScreen({navigation}) {
  const {t} = useTranslation('settings');
  const member = useSelector(selectCurrentMember);
  const team = useSelector(selectTeam);
  const openProfile = () => navigation.navigate(ROUTES.PROFILE);
  const editButton = <IconButton icon={Pencil} label={t('myCard.edit')} onPress={openProfile} />;
  return (
    <Screen header={<Header title={t('myCard.title')} actions={editButton} />}>
      <GradientSurface style={styles.identity}>
        <View>
          <Text role="heading" variant="title" color="onPrimary">
            {member.displayName}
          </Text>
          <Text color="onPrimary">{[member.position, team.name].filter(Boolean).join(' · ')}</Text>
        </View>
        <Text selectable variant="bodySmall" color="onPrimary">
          {[member.email, member.phone].filter(Boolean).join('\n')}
        </Text>
      </GradientSurface>
      <Card style={styles.code}>
        <View>
          <TeamMark />
        </View>
        <QrCode value={createMemberVCard(member, team)} label={t('myCard.code')} size={280} />
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('myCard.instruction')}
        </Text>
      </Card>
      {!member.position && !member.phone && (
        <Banner
          tone="neutral"
          icon={Pencil}
          message={t('myCard.incomplete')}
          onPress={openProfile}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {gap: spacing.lg},
  code: {alignItems: 'center', gap: spacing.md},
});
