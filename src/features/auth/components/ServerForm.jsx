import {useTranslation} from 'react-i18next';
import {formatHost, parseServerOrigin} from '../../../api/serverAddress';
import {usePlatform, usePreferences} from '../../../contexts';
import {FormTextField, ListGroup, ListRow} from '../../../design-system';
import {Server} from '../../../design-system/icons';
import {SubmitButton, useRequestForm} from '../../../forms';
import {serverSchema} from '../schemas';

const FIELDS_BY_ERROR_CODE = {
  HTTPS_REQUIRED: 'address',
  NOT_A_FAIRJOT_SERVER: 'address',
  SERVER_NOT_REACHED: 'address',
};

/** Offers the known servers other than `origin`, and checks a typed address before `onSelect`. */
export default function ServerForm({origin, verifyServer, onSelect}) {
  const {t} = useTranslation('auth');
  const {apiUrl} = usePlatform();
  const {usedOrigins} = usePreferences().preferences.servers;
  const builtInOrigin = parseServerOrigin(apiUrl);
  const otherOrigins = [...new Set([builtInOrigin, ...usedOrigins])].filter(
    other => other !== origin,
  );

  const form = useRequestForm({
    schema: serverSchema,
    defaultValues: {address: ''},
    fieldsByErrorCode: FIELDS_BY_ERROR_CODE,
    async onSubmit({address}) {
      const newOrigin = parseServerOrigin(address);
      await verifyServer(newOrigin);
      onSelect(newOrigin);
    },
  });

  return (
    <>
      {otherOrigins.length > 0 && (
        <ListGroup>
          {otherOrigins.map(other => (
            <ListRow
              key={other}
              icon={Server}
              title={formatHost(other)}
              subtitle={t(other === builtInOrigin ? 'server.builtIn' : 'server.used')}
              onPress={() => onSelect(other)}
            />
          ))}
        </ListGroup>
      )}
      <FormTextField
        control={form.control}
        name="address"
        type="url"
        label={t('server.address')}
        placeholder={t('server.placeholder')}
        autoComplete="off"
        {...form.submitProps}
      />
      <SubmitButton form={form} label={t('server.use')} />
    </>
  );
}
