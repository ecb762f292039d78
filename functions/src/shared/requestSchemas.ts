import {object, string} from 'yup';
import {PERMISSIONS} from '../../../domain/roles';

/** Excludes `/`, so an id can never address another document path. */
export const idSchema = string()
  .required()
  .matches(/^[A-Za-z0-9-]{1,64}$/);

export const permissionSchema = string().oneOf(PERMISSIONS).required();

export const emptyRequestSchema = object({});

export const projectRequestSchema = object({projectId: idSchema});
