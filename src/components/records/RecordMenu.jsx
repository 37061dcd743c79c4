import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ListRow } from '../ListRow';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { Sheet } from '../overlays/Sheet';
import { getDeleteConfirmation, getRecordName } from './recordTexts';

/** Overlay content: a record's actions, or the confirmation of its deletion. */
export function RecordMenu({
  record,
  isConfirmingDelete,
  namespace,
  extraActions = [],
  onEdit,
  onRequestDelete,
  onDelete,
  onClose,
}) {
  const { t } = useTranslation();
  const closeBefore = action => () => {
    onClose();
    action(record);
  };

  if (isConfirmingDelete) {
    return (
      <ConfirmDialog
        {...getDeleteConfirmation(t, namespace, record)}
        onConfirm={closeBefore(onDelete)}
        onCancel={onClose}
      />
    );
  }
  const actions = [
    { title: t('common.edit'), icon: Pencil, onPress: onEdit },
    ...extraActions,
  ];
  return (
    <Sheet title={getRecordName(record)} onClose={onClose}>
      <ScrollView>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            onPress={closeBefore(action.onPress)}
          />
        ))}
        <ListRow
          title={t('common.delete')}
          icon={Trash2}
          tone="error"
          onPress={onRequestDelete}
        />
      </ScrollView>
    </Sheet>
  );
}
