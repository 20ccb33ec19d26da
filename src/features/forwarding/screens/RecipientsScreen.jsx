import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, EmptyState, Header, ListGroup, Screen, Text} from '../../../design-system';
import {Forward, Plus} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {selectRecipients} from '../../../sync';
import RecipientActionSheets from '../components/RecipientActionSheets';
import RecipientRow from '../components/RecipientRow';

export default function RecipientsScreen({navigation}) {
  const {t} = useTranslation('forwarding');
  const recipients = useSelector(selectRecipients);
  // The recipient outlives `name`, so that a closing sheet keeps its content.
  const [sheet, setSheet] = useState({name: null, recipient: null});
  const openForm = () => navigation.navigate(ROUTES.RECIPIENT_EDIT);

  return (
    <Screen
      header={<Header title={t('recipients.title')} />}
      footer={<Button icon={Plus} label={t('recipients.add')} onPress={openForm} />}>
      {recipients.length === 0 ? (
        <EmptyState
          icon={Forward}
          title={t('recipients.emptyTitle')}
          message={t('recipients.introduction')}
        />
      ) : (
        <>
          <Text variant="bodySmall" color="textSecondary">
            {t('recipients.introduction')}
          </Text>
          <ListGroup>
            {recipients.map(recipient => (
              <RecipientRow
                key={recipient.id}
                recipient={recipient}
                onPress={() => setSheet({name: 'actions', recipient})}
              />
            ))}
          </ListGroup>
        </>
      )}
      {sheet.recipient && (
        <RecipientActionSheets
          recipient={sheet.recipient}
          sheetName={sheet.name}
          onSheetChange={name => setSheet({...sheet, name})}
        />
      )}
    </Screen>
  );
}
