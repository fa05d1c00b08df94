import { string } from 'yup';

import { MIN_PASSWORD_LENGTH } from './limits';

export const emailSchema = string()
  .trim()
  .required('Enter your email address')
  .email("That doesn't look like an email address");

export const passwordSchema = string().required('Enter your password');

export const newPasswordSchema = string()
  .defined()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);
