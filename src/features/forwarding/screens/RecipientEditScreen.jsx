import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {object} from 'yup';
import {FormTextField} from '../../../design-system';
import {emailSchema, nameSchema, SettingsForm} from '../../../forms';
import {selectRecipients, useSession} from '../../../sync';
import {renameRecipient, saveRecipient} from '../api';

const recipientSchema = object({name: nameSchema, email: emailSchema});

export default function RecipientEditScreen({route}) {
  const {t} = useTranslation('forwarding');
  const session = useSession();
  const recipients = useSelector(selectRecipients);
  // One id for the screen's lifetime makes a repeated request send one invitation.
  const [recipient] = useState(
    () =>
      recipients.find(({id}) => id === route.params?.recipientId) ?? {
        id: createUuid(),
        name: '',
        email: '',
      },
  );
  const isNew = recipient.email === '';
  // A rename must not list a recipient again whom another admin has removed.
  const sendRequest = isNew ? saveRecipient : renameRecipient;

  return (
    <SettingsForm
      title={t(isNew ? 'recipients.add' : 'recipients.rename')}
      savedMessage={t(isNew ? 'recipients.invited' : 'recipients.saved')}
      schema={recipientSchema}
      defaultValues={{name: recipient.name, email: recipient.email}}
      onSave={values => sendRequest(session, {id: recipient.id, ...values})}
      renderFields={form => (
        <>
          <FormTextField
            control={form.control}
            name="name"
            type="name"
            label={t('recipients.name')}
            hint={isNew ? t('recipients.nameHint') : recipient.email}
            {...(isNew ? form.getNextProps('email') : form.submitProps)}
          />
          {isNew && (
            <FormTextField
              control={form.control}
              name="email"
              type="email"
              label={t('fields.email')}
              hint={t('recipients.emailHint')}
              {...form.submitProps}
            />
          )}
        </>
      )}
    />
  );
}
