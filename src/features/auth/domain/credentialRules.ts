import { string } from 'yup';
import { LIMITS } from '../../../shared/api/limits';

export const emailRule = string()
  .trim()
  .required('Enter your email.')
  .matches(/^\S+@\S+\.\S+$/, {
    message: 'Enter an email like you@example.com.',
    excludeEmptyString: true,
  });

export const currentPasswordRule = string().required('Enter your password.');

export const newPasswordRule = string()
  .defined()
  .min(
    LIMITS.minPasswordLength,
    `Use at least ${LIMITS.minPasswordLength} characters.`,
  )
  .max(
    LIMITS.maxPasswordLength,
    `Use at most ${LIMITS.maxPasswordLength} characters.`,
  );
