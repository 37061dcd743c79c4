import Power from 'lucide-react-native/icons/power';
import WholeWord from 'lucide-react-native/icons/whole-word';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FormField } from '../../components/FormField';
import { SwitchRow } from '../../components/ListRow';
import { RecordEditor } from '../../components/records/RecordEditor';
import { useStores } from '../../context/StoresContext';
import { replacementSchema } from '../../domain/formSchemas';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const NEW_RULE = {
  spoken: '',
  replacement: '',
  wholeWord: true,
  enabled: true,
};

export default function ReplacementEditorScreen({ route }) {
  const { t } = useTranslation();
  const { replacementStore } = useStores();
  const rule = route.params?.record;
  const form = useValidatedForm({
    schema: replacementSchema,
    defaultValues: rule ?? NEW_RULE,
  });
  const { control } = form;

  return (
    <RecordEditor
      store={replacementStore}
      namespace="replacements"
      record={rule}
      form={form}
      onSave={replacementStore.saveRule}
    >
      <FormField
        control={control}
        name="spoken"
        label={t('replacements.spokenField')}
        autoCapitalize="none"
      />
      <FormField
        control={control}
        name="replacement"
        label={t('replacements.replacementField')}
        hint={t('replacements.replacementHint')}
        autoCapitalize="none"
        multiline
      />
      <Card>
        <FormSwitch
          control={control}
          name="wholeWord"
          icon={WholeWord}
          title={t('replacements.wholeWord')}
          subtitle={t('replacements.wholeWordHint')}
        />
        <Divider />
        <FormSwitch
          control={control}
          name="enabled"
          icon={Power}
          title={t('replacements.enabled')}
        />
      </Card>
    </RecordEditor>
  );
}

function FormSwitch({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow {...rowProps} isOn={field.value} onChange={field.onChange} />
  );
}
