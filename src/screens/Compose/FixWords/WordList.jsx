import { useLocale } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useStyles } from '../../../context/ThemeContext';
import { hasOverlap } from '../../../domain/selection';
import { getTextDirection } from '../../../domain/text';
import { groupWords } from '../../../domain/wordGroups';
import { RADIUS, SPACING, TARGET_SIZE } from '../../../theme/metrics';

export function WordList({ text, words, selection, onSelect }) {
  const styles = useStyles(createStyles);
  const groups = useMemo(() => groupWords(text, words), [text, words]);
  return (
    <FlatList
      data={groups}
      renderItem={({ item: group }) => (
        <WordGroup
          text={text}
          group={group}
          // Groups outside the selection get a constant prop and skip the render.
          selection={
            selection && hasOverlap(group, selection) ? selection : null
          }
          onSelect={onSelect}
        />
      )}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.list}
    />
  );
}

const WordGroup = memo(function WordGroup({
  text,
  group,
  selection,
  onSelect,
}) {
  const styles = useStyles(createStyles);
  const layoutDirection = useLocale().direction;
  const direction =
    getTextDirection(text.slice(group.start, group.end)) ?? layoutDirection;
  return (
    <View
      style={[
        styles.group,
        direction !== layoutDirection && styles.reversedGroup,
      ]}
    >
      {group.words.map((word, index) => (
        <WordButton
          key={index}
          word={word}
          label={text.slice(word.start, word.end)}
          isSelected={selection !== null && hasOverlap(word, selection)}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
});

// A plain Pressable: an animated value per word would slow a long draft down.
const WordButton = memo(function WordButton({
  word,
  label,
  isSelected,
  onSelect,
}) {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(word)}
      style={({ pressed }) => [
        styles.word,
        pressed && styles.pressedWord,
        isSelected && styles.selectedWord,
      ]}
    >
      <AppText
        variant="word"
        color={isSelected ? 'onPrimary' : 'onSurface'}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </AppText>
    </Pressable>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    // No `gap`: FlatList mounts every row when its window ends between two cells.
    list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACING.sm,
      paddingVertical: SPACING.xs,
    },
    reversedGroup: { flexDirection: 'row-reverse' },
    word: {
      justifyContent: 'center',
      minWidth: TARGET_SIZE.control,
      maxWidth: '100%',
      minHeight: TARGET_SIZE.control,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.field,
      backgroundColor: colors.surfaceVariant,
    },
    pressedWord: { backgroundColor: colors.primaryContainer },
    selectedWord: { backgroundColor: colors.primary },
    label: { textAlign: 'center' },
    // Unlike bold, an underline keeps the width, so no word moves under a finger.
    selectedLabel: { textDecorationLine: 'underline' },
  });
