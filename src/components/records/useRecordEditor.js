import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsMicrophoneOpen, useStores } from '../../context/StoresContext';
import { getDeleteConfirmation } from './recordTexts';

/**
 * Saving, deleting and leaving for the editor of `record`, which is undefined
 * for a new one. `onSave(values)` writes the valid values of `form`.
 * `getSaveWarning(values)` can return ConfirmDialog props to ask first.
 */
export function useRecordEditor({
  store,
  namespace,
  record,
  form,
  onSave,
  getSaveWarning,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dictationStore, toastStore } = useStores();
  const { isDirty } = useFormState({ control: form.control });
  const isMicrophoneOpen = useIsMicrophoneOpen();
  /** editing, writing, failed or finished. */
  const [status, setStatus] = useState('editing');
  const [confirmation, setConfirmation] = useState(null);
  // Both taps of a double tap can arrive before `status` renders.
  const hasStartedWrite = useRef(false);

  function confirmAction(dialogProps, action) {
    dictationStore.interruptDictation();
    Keyboard.dismiss();
    setConfirmation({
      ...dialogProps,
      onConfirm() {
        setConfirmation(null);
        action();
      },
    });
  }

  async function runWrite(write, successText) {
    if (hasStartedWrite.current) {
      return;
    }
    hasStartedWrite.current = true;
    setStatus('writing');
    try {
      await write();
      toastStore.showToast(successText);
      setStatus('finished');
    } catch {
      hasStartedWrite.current = false;
      setStatus('failed');
    }
  }

  function saveValues(values) {
    const save = () => runWrite(() => onSave(values), t(`${namespace}.saved`));
    const warning = getSaveWarning?.(values);
    return warning ? confirmAction(warning, save) : save();
  }

  usePreventRemove(
    (isDirty || isMicrophoneOpen) && status !== 'finished',
    ({ data }) =>
      confirmAction(
        {
          title: t('records.discardTitle'),
          body: t('records.discardBody'),
          confirmLabel: t('records.discard'),
          cancelLabel: t('records.keepEditing'),
        },
        () => navigation.dispatch(data.action),
      ),
  );

  useEffect(() => {
    if (status === 'finished') {
      navigation.goBack();
    }
  }, [status, navigation]);

  return {
    status,
    confirmation,
    closeConfirmation: () => setConfirmation(null),
    requestSave() {
      dictationStore.interruptDictation();
      return form.handleSubmit(saveValues)();
    },
    requestDelete: () =>
      confirmAction(getDeleteConfirmation(t, namespace, record), () =>
        runWrite(
          () => store.deleteRecord(record.id),
          t(`${namespace}.deleted`),
        ),
      ),
  };
}
