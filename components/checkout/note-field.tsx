import type { ReactNode } from 'react';

import { TextField } from '@/design-system';
import { MAX_ORDER_NOTE_LENGTH } from '@/domain/limits';
import { useDraftField } from '@/lib/checkout/use-draft-field';
import { useI18n } from '@/lib/i18n/i18n-context';

export function NoteField(): ReactNode {
  const { t } = useI18n();
  const [note, setNote] = useDraftField('note');
  return (
    <TextField
      label={t.checkout.note}
      placeholder={t.checkout.notePlaceholder}
      value={note}
      onChangeText={setNote}
      maxLength={MAX_ORDER_NOTE_LENGTH}
      counter={note && `${note.length} / ${MAX_ORDER_NOTE_LENGTH}`}
      multiline
    />
  );
}
