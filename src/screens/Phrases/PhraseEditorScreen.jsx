import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField';
import { RecordEditor } from '../../components/records/RecordEditor';
import { useStores } from '../../context/StoresContext';
import { phraseSchema } from '../../domain/formSchemas';
import { MAX_PHRASE_BODY_LENGTH } from '../../domain/limits';
import { PLACEHOLDER, insertPlaceholder } from '../../domain/placeholders';
import { useValidatedForm } from '../../hooks/useValidatedForm';

export default function PhraseEditorScreen({ route }) {
  const { t } = useTranslation();
  const { phraseStore } = useStores();
  const { record: phrase, initialBody = '' } = route.params ?? {};
  const form = useValidatedForm({
    schema: phraseSchema,
    defaultValues: {
      title: phrase?.title ?? '',
      body: phrase?.body ?? initialBody,
    },
  });

  return (
    <RecordEditor
      store={phraseStore}
      namespace="phrases"
      record={phrase}
      form={form}
      onSave={values => phraseStore.savePhrase({ id: phrase?.id, ...values })}
    >
      <FormField
        control={form.control}
        name="title"
        label={t('phrases.titleField')}
      />
      <FormField
        control={form.control}
        name="body"
        label={t('phrases.bodyField')}
        hint={t('phrases.bodyHint')}
        counterLimit={MAX_PHRASE_BODY_LENGTH}
        editAction={{
          label: t('phrases.insertBlank'),
          shortText: PLACEHOLDER,
          icon: TextCursorInput,
          edit: insertPlaceholder,
        }}
        multiline
        keepsFinalPeriod
        appliesReplacements
      />
    </RecordEditor>
  );
}
