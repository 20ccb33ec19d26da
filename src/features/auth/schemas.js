import {INVITE_CODE_LENGTH, RESET_CODE_LENGTH} from '@fairjot/domain';
import {object, string} from 'yup';
import {currentPasswordSchema, emailSchema, nameSchema, newPasswordSchema} from '../../forms';

const newAccountFields = {displayName: nameSchema, email: emailSchema, password: newPasswordSchema};

export const SCHEMAS_BY_MODE = {
  signIn: object({email: emailSchema, password: currentPasswordSchema}),
  newTeam: object({companyName: nameSchema, ...newAccountFields}),
  joinTeam: object({
    inviteCode: string().length(INVITE_CODE_LENGTH, 'auth:inviteCodeIncomplete'),
    ...newAccountFields,
  }),
};

export const resetRequestSchema = object({email: emailSchema});

export const resetConfirmationSchema = object({
  code: string().length(RESET_CODE_LENGTH, 'auth:reset.codeIncomplete'),
  password: newPasswordSchema,
});
