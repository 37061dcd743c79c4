import { truncateEnd } from '../../domain/text';

const MAX_NAME_LENGTH = 40;

/** The short name of a phrase, a replacement rule or a key. */
export function getRecordName({ title, body, spoken, label }) {
  return truncateEnd(title ?? body ?? spoken ?? label, MAX_NAME_LENGTH).replace(
    /\s+/g,
    ' ',
  );
}

/** `namespace` is the record type's translation group, such as `phrases`. */
export function getDeleteConfirmation(t, namespace, record) {
  return {
    title: t('records.deleteTitle', { name: getRecordName(record) }),
    body: t(`${namespace}.deleteBody`),
    confirmLabel: t('common.delete'),
  };
}
