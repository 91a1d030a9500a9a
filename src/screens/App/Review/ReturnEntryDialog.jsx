import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@components/organisms/Dialog';

import { ReturnEntryForm } from './ReturnEntryForm';
import { useAuthorName } from '../shared/useAuthorName';

/** Once a note is typed, only Cancel closes the dialog, so that a tap beside it does not discard the text. */
export function ReturnEntryDialog({ workEntry, onReturned, onClose }) {
  const { t } = useTranslation('review');
  const authorName = useAuthorName()(workEntry);
  const hasNoteRef = useRef(false);

  function closeIfEmpty() {
    if (!hasNoteRef.current) {
      onClose();
    }
  }

  function handleNoteChange(reviewNote) {
    hasNoteRef.current = reviewNote !== '';
  }

  return (
    <Dialog title={t('return.title', { name: authorName })} message={t('return.message')} onClose={closeIfEmpty}>
      <ReturnEntryForm
        workEntryId={workEntry.id}
        onNoteChange={handleNoteChange}
        onReturned={onReturned}
        onClose={onClose}
      />
    </Dialog>
  );
}
