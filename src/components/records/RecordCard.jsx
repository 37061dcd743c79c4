import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { getRecordName } from './recordTexts';
import { SwipeActions } from './SwipeActions';

/** One row of a RecordList: `Content`, the row menu and the swipe actions. */
export const RecordCard = memo(function RecordCard({
  record,
  Content,
  onEdit,
  onOpenMenu,
}) {
  const { t } = useTranslation();
  return (
    <SwipeActions
      onEdit={() => onEdit(record)}
      onDelete={() => onOpenMenu({ record, isConfirmingDelete: true })}
    >
      <Card style={styles.card}>
        <Content record={record} onEdit={() => onEdit(record)} />
        <IconButton
          label={t('records.menu', { name: getRecordName(record) })}
          icon={EllipsisVertical}
          onPress={() => onOpenMenu({ record, isConfirmingDelete: false })}
        />
      </Card>
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.sm },
});
