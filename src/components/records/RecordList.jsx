import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import { useWriteFailureToast } from '../../hooks/useWriteFailureToast';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { NoSearchResult } from '../NoSearchResult';
import { Overlay } from '../overlays/Overlay';
import { PendingRecords } from './PendingRecords';
import { RecordCard } from './RecordCard';
import { RecordMenu } from './RecordMenu';
import { SlidingRow } from './SlidingRow';
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice';

/**
 * The list of a record store with all its states, row menus and Add button.
 * `namespace` is the record type's translation group. `Content` renders a row
 * from `{ record, onEdit }`. `searchRecords(records, query)` narrows the list.
 */
export function RecordList({
  store,
  namespace,
  icon,
  editorRoute,
  Content,
  introduction,
  query = '',
  searchRecords,
  getExtraActions,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toastStore } = useStores();
  const showWriteFailure = useWriteFailureToast();
  const { status, records, unreadableCount } = useStore(store);
  const [menu, setMenu] = useState(null);
  const listRef = useRef(null);
  const visibleRecords = query === '' ? records : searchRecords(records, query);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const editRecord = useCallback(
    record => navigation.navigate(editorRoute, { record }),
    [navigation, editorRoute],
  );
  const renderItem = useCallback(
    ({ item, index }) => (
      <SlidingRow index={index} style={styles.row}>
        <RecordCard
          record={item}
          Content={Content}
          onEdit={editRecord}
          onOpenMenu={setMenu}
        />
      </SlidingRow>
    ),
    [Content, editRecord],
  );
  const deleteRecord = ({ id }) =>
    store
      .deleteRecord(id)
      .then(
        () => toastStore.showToast(t(`${namespace}.deleted`)),
        showWriteFailure,
      );
  const closeMenu = () => setMenu(null);

  if (status !== 'ready') {
    return <PendingRecords store={store} />;
  }

  const addAction = {
    label: t(`${namespace}.add`),
    icon: Plus,
    onPress: () => navigation.navigate(editorRoute),
  };
  const header = (introduction || unreadableCount > 0) && (
    <ListHeader introduction={introduction} unreadableCount={unreadableCount} />
  );
  const isEmpty = records.length === 0 && unreadableCount === 0;
  const hasNoMatch = records.length > 0 && visibleRecords.length === 0;
  return (
    <>
      {isEmpty && (
        <EmptyState
          icon={icon}
          title={t(`${namespace}.emptyTitle`)}
          body={t(`${namespace}.emptyBody`)}
          action={addAction}
        />
      )}
      {hasNoMatch && <NoSearchResult />}
      {!isEmpty && !hasNoMatch && (
        <FlatList
          ref={listRef}
          data={visibleRecords}
          renderItem={renderItem}
          ListHeaderComponent={header || null}
          initialNumToRender={7}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
      {!isEmpty && <Button {...addAction} style={styles.addButton} />}
      <Overlay isDialog={menu?.isConfirmingDelete} onClose={closeMenu}>
        {menu && (
          <RecordMenu
            {...menu}
            namespace={namespace}
            extraActions={getExtraActions?.(menu.record)}
            onEdit={editRecord}
            onRequestDelete={() =>
              setMenu({ ...menu, isConfirmingDelete: true })
            }
            onDelete={deleteRecord}
            onClose={closeMenu}
          />
        )}
      </Overlay>
    </>
  );
}

function ListHeader({ introduction, unreadableCount }) {
  return (
    <View style={styles.header}>
      {introduction && (
        <AppText variant="secondary" color="onSurfaceVariant">
          {introduction}
        </AppText>
      )}
      {unreadableCount > 0 && (
        <UnreadableRecordsNotice count={unreadableCount} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  // Not `gap`: FlatList mounts every row when its window ends between two cells.
  row: { marginBottom: SPACING.md },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  addButton: { margin: SPACING.lg, marginTop: SPACING.sm },
});
