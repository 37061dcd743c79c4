import { useEffect, useMemo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Counter } from '../../../components/Counter';
import { FormField } from '../../../components/FormField';
import { HighlightedPlaceholders } from '../../../components/HighlightedPlaceholders';
import { Sheet } from '../../../components/overlays/Sheet';
import { UserText } from '../../../components/UserText';
import { useIsMicrophoneOpen, useStores } from '../../../context/StoresContext';
import { useStyles } from '../../../context/ThemeContext';
import { fillInSchema } from '../../../domain/formSchemas';
import {
  PLACEHOLDER,
  getPlaceholderContexts,
} from '../../../domain/placeholders';
import { isBlank } from '../../../domain/text';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { RADIUS, SPACING } from '../../../theme/metrics';

export function FillInSheet({ text, onCancel }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { draftStore, sendSequence } = useStores();
  const contexts = useMemo(() => getPlaceholderContexts(text), [text]);
  const { control, handleSubmit, subscribe } = useValidatedForm({
    schema: fillInSchema,
    defaultValues: {
      placeholderValues: contexts.map(
        (_, index) => draftStore.getState().placeholderValues[index] ?? '',
      ),
    },
  });

  // The draft keeps the values, so they survive a cancel or a failed send.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          draftStore.dispatch({
            type: 'placeholderValuesChanged',
            placeholderValues: [...values.placeholderValues],
          }),
      }),
    [subscribe, draftStore],
  );

  function completeFilling({ placeholderValues }) {
    Keyboard.dismiss();
    sendSequence.completeFilling(placeholderValues);
  }

  return (
    <Sheet
      title={t('fillIn.title')}
      headerAction={contexts.length > 2 && <FilledCounter control={control} />}
      onClose={onCancel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ScrollView
          nestedScrollEnabled
          alwaysBounceVertical={false}
          style={styles.preview}
          contentContainerStyle={styles.previewContent}
        >
          <MessagePreview control={control} text={text} />
        </ScrollView>
        {contexts.map(({ before, after }, index) => (
          <FormField
            key={index}
            control={control}
            name={`placeholderValues.${index}`}
            label={t('fillIn.fieldLabel', {
              number: index + 1,
              excerpt: `${before}…${after}`,
            })}
            labelElement={
              <HighlightedPlaceholders text={before + PLACEHOLDER + after} />
            }
            appliesReplacements
          />
        ))}
      </ScrollView>
      <ContinueButton
        control={control}
        onPress={handleSubmit(completeFilling)}
        style={styles.button}
      />
    </Sheet>
  );
}

function MessagePreview({ control, text }) {
  const values = useWatch({ control, name: 'placeholderValues' });
  return (
    <UserText text={text} variant="word">
      <HighlightedPlaceholders text={text} values={values} />
    </UserText>
  );
}

/** Reveals that there are more fields than fit on the screen. */
function FilledCounter({ control }) {
  const values = useWatch({ control, name: 'placeholderValues' });
  const filledValues = values.filter(value => !isBlank(value));
  return <Counter count={filledValues.length} limit={values.length} />;
}

function ContinueButton({ control, ...buttonProps }) {
  const { t } = useTranslation();
  const { isValid } = useFormState({ control });
  const isMicrophoneOpen = useIsMicrophoneOpen();
  return (
    <Button
      {...buttonProps}
      label={t('fillIn.continue')}
      disabled={!isValid || isMicrophoneOpen}
    />
  );
}

const createStyles = colors =>
  StyleSheet.create({
    content: {
      gap: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
    },
    previewContent: { padding: SPACING.md },
    preview: {
      maxHeight: 150,
      borderRadius: RADIUS.field,
      backgroundColor: colors.surfaceVariant,
    },
    button: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
  });
