import { set, useForm } from 'react-hook-form';
import { ValidationError } from 'yup';

// @hookform/resolvers does the same, but makes Metro bundle a second copy of
// react-hook-form and part of yup: 95 kB.
function createResolver(schema) {
  return async values => {
    try {
      return {
        values: await schema.validate(values, {
          abortEarly: false,
          disableStackTrace: true,
        }),
        errors: {},
      };
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      const errors = {};
      for (const { path, type, message } of error.inner) {
        set(errors, path, { type, message });
      }
      return { values: {}, errors };
    }
  };
}

/** A react-hook-form form that the yup `schema` validates on each change. */
export function useValidatedForm({ schema, ...formOptions }) {
  return useForm({
    mode: 'onChange',
    resolver: createResolver(schema),
    ...formOptions,
  });
}
