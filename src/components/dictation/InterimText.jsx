import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  useInterimText,
  useRecognitionLocale,
} from '../../context/StoresContext';
import { useTheme } from '../../context/ThemeContext';
import { truncateEnd, truncateStart } from '../../domain/text';
import { previewTranscript } from '../../domain/transcript';
import { AppText } from '../AppText';
import { UserText } from '../UserText';

// Bounding the context keeps the newest words in view and the layout cost flat.
const MAX_PRECEDING_LENGTH = 600;
const MAX_FOLLOWING_LENGTH = 60;

/** Covers an input while listening, with the interim result at `selection`. */
export function InterimText({ contentStyle, ...previewProps }) {
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="always"
      onContentSizeChange={() =>
        scrollRef.current?.scrollToEnd({ animated: false })
      }
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}
      contentContainerStyle={contentStyle}
    >
      <TranscriptPreview {...previewProps} />
    </ScrollView>
  );
}

function TranscriptPreview({ text, selection, variant }) {
  const { t } = useTranslation();
  const { before, interim, after } = previewTranscript({
    text,
    selection,
    transcript: useInterimText(),
    locale: useRecognitionLocale(),
  });
  return (
    <UserText text={before + interim + after} variant={variant}>
      {truncateStart(before, MAX_PRECEDING_LENGTH)}
      <AppText variant={variant} color="onSurfaceVariant">
        {text === '' && interim === '' ? t('dictation.speakNow') : interim}
      </AppText>
      {truncateEnd(after, MAX_FOLLOWING_LENGTH)}
    </UserText>
  );
}
