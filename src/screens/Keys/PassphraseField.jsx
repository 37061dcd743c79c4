import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { TextField } from '../../components/TextField';

/** It has no microphone: a dictated passphrase could reach the speech service. */
export function PassphraseField({ isRevealed, onToggleReveal, ...fieldProps }) {
  const { t } = useTranslation();
  const revealButton = onToggleReveal && (
    <IconButton
      ignoresDoubleTap
      label={t(isRevealed ? 'keys.hide' : 'keys.show')}
      icon={isRevealed ? EyeOff : Eye}
      onPress={onToggleReveal}
    />
  );
  return (
    <TextField
      {...fieldProps}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      actions={revealButton}
    />
  );
}
