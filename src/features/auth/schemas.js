import {INVITE_CODE_LENGTH, MAILED_CODE_LENGTH} from '@fairjot/domain';
import {object, string} from 'yup';
import {parseServerOrigin} from '../../api/serverAddress';
import {currentPasswordSchema, emailSchema, nameSchema, newPasswordSchema} from '../../forms';

const inviteCodeSchema = string().length(INVITE_CODE_LENGTH, 'auth:inviteCodeIncomplete');
export const mailedCodeSchema = string().length(MAILED_CODE_LENGTH, 'auth:reset.codeIncomplete');

const newAccountFields = {displayName: nameSchema, email: emailSchema, password: newPasswordSchema};

export const SCHEMAS_BY_MODE = {
  signIn: object({email: emailSchema, password: currentPasswordSchema}),
  newTeam: object({companyName: nameSchema, ...newAccountFields}),
  joinTeam: object({inviteCode: inviteCodeSchema, ...newAccountFields}),
};

export const serverSchema = object({
  address: string().test({
    message: 'auth:server.invalid',
    test: address => parseServerOrigin(address) !== null,
  }),
});

export const rejoinSchema = object({inviteCode: inviteCodeSchema});

export const resetRequestSchema = object({email: emailSchema});

export const resetConfirmationSchema = object({
  code: mailedCodeSchema,
  password: newPasswordSchema,
});
