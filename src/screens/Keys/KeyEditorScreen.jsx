import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/FormField';
import { RecordEditor } from '../../components/records/RecordEditor';
import { useKeys, useStores } from '../../context/StoresContext';
import { createKeySchema } from '../../domain/formSchemas';
import { MIN_PASSPHRASE_LENGTH } from '../../domain/limits';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { PassphraseField } from './PassphraseField';

export default function KeyEditorScreen({ route }) {
  const { t } = useTranslation();
  const { keyStore } = useStores();
  const [isRevealed, setIsRevealed] = useState(false);
  const key = route.params?.record;
  const otherKeys = useKeys().filter(({ id }) => id !== key?.id);
  const schema = createKeySchema({
    otherLabels: otherKeys.map(({ label }) => label),
    isExistingKey: Boolean(key),
  });
  const form = useValidatedForm({
    mode: 'onTouched',
    schema,
    defaultValues: {
      label: key?.label ?? '',
      passphrase: '',
      repeatedPassphrase: '',
    },
  });
  const { control } = form;

  // Correcting the first field can resolve a mismatch shown on the second.
  function revalidateRepetition() {
    if (form.getFieldState('repeatedPassphrase').invalid) {
      form.trigger('repeatedPassphrase');
    }
  }

  const getSaveWarning = ({ passphrase }) =>
    key &&
    passphrase !== '' && {
      icon: KeyRound,
      title: t('keys.changeTitle'),
      body: t('keys.changeBody'),
      confirmLabel: t('keys.change'),
    };

  return (
    <RecordEditor
      store={keyStore}
      namespace="keys"
      record={key}
      form={form}
      onSave={values => keyStore.saveKey({ id: key?.id, ...values })}
      getSaveWarning={getSaveWarning}
    >
      <FormField control={control} name="label" label={t('keys.labelField')} />
      <FormField
        control={control}
        name="passphrase"
        onChange={revalidateRepetition}
        Field={PassphraseField}
        label={t('keys.passphraseField')}
        hint={
          key
            ? t('keys.keepPassphraseHint')
            : t('keys.passphraseHint', { minLength: MIN_PASSPHRASE_LENGTH })
        }
        isRevealed={isRevealed}
        onToggleReveal={() => setIsRevealed(!isRevealed)}
      />
      <FormField
        control={control}
        name="repeatedPassphrase"
        Field={PassphraseField}
        label={t('keys.repeatField')}
        isRevealed={isRevealed}
      />
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('keys.sharingHint')}
      </AppText>
    </RecordEditor>
  );
}
