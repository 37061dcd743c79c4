import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

export function UnreadableRecordsNotice({ count }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('storage.unreadableTitle', { count })}
      body={t('storage.unreadableBody')}
    />
  );
}
