import { string, type StringSchema } from 'yup';

/** The id of a trainer or a document: safe to put in a path, and free of the `_` that joins a pair. */
export const idSchema: StringSchema<string> = string()
  .required()
  .matches(/^[A-Za-z0-9-]{1,40}$/, '${path} is not an id');
