import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Counter } from './Counter';
import { DictationField } from './dictation/DictationField';

/** Binds a text `Field` to the form value `name` and translates its error. */
export function FormField({
  control,
  name,
  onChange,
  counterLimit,
  Field = DictationField,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { onChange },
  });
  const error = fieldState.error?.message;
  return (
    <Field
      {...fieldProps}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      counter={
        counterLimit && (
          <Counter count={field.value.length} limit={counterLimit} />
        )
      }
      error={error && t(`validation.${error.code}`, { count: error.count })}
    />
  );
}
