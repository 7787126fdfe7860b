import { noteSchema } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '../../components';
import { useSchemaForm } from '../../services/forms';

export const noteFormSchema = z.object({ note: noteSchema });

interface NoteSheetProps {
  isVisible: boolean;
  title: string;
  placeholder: string;
  savedText: string;
  onSave: (text: string) => void;
  onClose: () => void;
}

/** The form outlives the sheet's content, so a dismissed sheet reopens with what was typed. */
export function NoteSheet({ placeholder, savedText, onSave, ...sheetProps }: NoteSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(noteFormSchema, { note: savedText });
  const saveNote = handleSubmit(({ note }) => {
    sheetProps.onClose();
    onSave(note);
  });
  return (
    <Sheet {...sheetProps} testID="note-sheet">
      <FormTextField
        multiline
        isLabelHidden
        control={control}
        name="note"
        label={sheetProps.title}
        placeholder={placeholder}
        testID="note-input"
      />
      <Button label={t('common.save')} onPress={() => void saveNote()} testID="save-note" />
    </Sheet>
  );
}
