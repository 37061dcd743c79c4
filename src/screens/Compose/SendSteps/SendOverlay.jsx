import { Overlay } from '../../../components/overlays/Overlay';
import { useDraft, useStores } from '../../../context/StoresContext';
import { FillInSheet } from './FillInSheet';
import { LocationDialog } from './LocationDialog';

/** The steps of the send sequence that ask the user, in one modal. */
export function SendOverlay() {
  const { dictationStore, sendSequence } = useStores();
  const templateText = useDraft(draft =>
    draft.status === 'filling' ? draft.text : null,
  );
  const location = useDraft(draft => draft.location);

  function cancelSend() {
    dictationStore.interruptDictation();
    sendSequence.cancelSend();
  }

  return (
    <Overlay
      isDialog={location !== null}
      stepName={location?.status}
      onClose={cancelSend}
    >
      {location ? (
        <LocationDialog location={location} onCancel={cancelSend} />
      ) : (
        templateText && (
          <FillInSheet
            key={templateText}
            text={templateText}
            onCancel={cancelSend}
          />
        )
      )}
    </Overlay>
  );
}
