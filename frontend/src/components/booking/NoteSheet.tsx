import { LIMITS } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField, useCloseSheet, type ButtonProps } from '../ui';

interface NoteEditorProps {
  initialNotes: string;
  button: Omit<ButtonProps, 'onPress'>;
  notice?: ReactNode;
  onSubmit: (notes: string) => void;
}

export function NoteEditor({ initialNotes, button, notice, onSubmit }: NoteEditorProps): ReactNode {
  const { t } = useTranslation();
  const [notes, setNotes] = useState(initialNotes);
  return (
    <Sheet
      title={t('booking.note.title')}
      hasUnsavedChanges={notes !== initialNotes}
      footer={<Button {...button} onPress={() => onSubmit(notes.trim())} />}
    >
      {notice}
      <TextField
        kind="multiline"
        label={t('booking.note.label')}
        hint={t('booking.note.hint')}
        maxLength={LIMITS.notesLength}
        autoFocus
        value={notes}
        onChangeText={setNotes}
      />
    </Sheet>
  );
}

/** Edits the note of a draft. The form that opened it saves it. */
export function NoteSheet({ notes, onChange }: { notes: string; onChange: (notes: string) => void }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  return (
    <NoteEditor
      initialNotes={notes}
      button={{ label: t('common.actions.done') }}
      onSubmit={(text) => {
        close();
        onChange(text);
      }}
    />
  );
}
