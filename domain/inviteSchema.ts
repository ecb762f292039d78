import {object, string} from 'yup';
import {emailSchema} from './emailAddresses';
import {PERMISSIONS} from './roles';

export const inviteSchema = object({
  email: emailSchema,
  permission: string().oneOf(PERMISSIONS).required(),
});
