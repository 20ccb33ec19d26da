import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, EmptyState, Header, ListGroup, ListRow, Screen, Text} from '../../../design-system';
import {Mail, Plus} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {selectTemplates} from '../../../sync';

export default function MailTemplatesScreen({navigation}) {
  const {t} = useTranslation('mail');
  const templates = useSelector(selectTemplates);
  const openEditor = templateId => navigation.navigate(ROUTES.MAIL_TEMPLATE_EDITOR, {templateId});
  return (
    <Screen
      header={<Header title={t('templates.title')} />}
      footer={<Button icon={Plus} label={t('templates.add')} onPress={() => openEditor()} />}>
      {templates.length === 0 ? (
        <EmptyState icon={Mail} title={t('templates.emptyTitle')} message={t('templates.empty')} />
      ) : (
        <>
          <Text variant="bodySmall" color="textSecondary">
            {t('templates.introduction')}
          </Text>
          <ListGroup>
            {templates.map(({id, name, subject, language}) => (
              <ListRow
                key={id}
                icon={Mail}
                title={name}
                value={t(`common:choices.language.${language}`)}
                subtitle={subject}
                onPress={() => openEditor(id)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
