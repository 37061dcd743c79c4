import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { TARGET_SIZE } from '../../theme/metrics';
import { IconButton } from '../Button';

export const MicrophoneButton = memo(function MicrophoneButton({
  isListening,
  variant = 'tonal',
  size = TARGET_SIZE.minimum,
  ...buttonProps
}) {
  const { t } = useTranslation();
  return (
    <IconButton
      {...buttonProps}
      label={t(isListening ? 'dictation.stop' : 'dictation.start')}
      icon={isListening ? Square : Mic}
      iconProps={{
        size: size * (isListening ? 0.36 : 0.46),
        isFilled: isListening,
      }}
      variant={isListening ? 'danger' : variant}
      style={{ width: size, height: size }}
    />
  );
});
