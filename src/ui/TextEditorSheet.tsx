import { countGraphemes } from 'unicode-segmenter/grapheme';

import { limitEdit } from '../utils/text';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { useFocusOnShow } from './useFocusOnShow';

type Props = {
  title: string;
  placeholder: string;
  value: string;
  /** In user-perceived characters. */
  maxLength: number;
  isMultiline?: boolean;
  onChange: (value: string) => void;
  /** Called however the sheet is dismissed; there is no way to discard the text. */
  onClose: () => void;
};

export function TextEditorSheet({
  title,
  placeholder,
  value,
  maxLength,
  isMultiline = false,
  onChange,
  onClose,
}: Props) {
  const { inputRef, handleShow } = useFocusOnShow();
  return (
    <Sheet
      title={title}
      onShow={handleShow}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <TextField
        ref={inputRef}
        label={title}
        placeholder={placeholder}
        value={value}
        multiline={isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        // The native `maxLength` counts UTF-16 units and would split an emoji.
        onChangeText={(text) => onChange(limitEdit(value, text, maxLength))}
        onSubmitEditing={isMultiline ? undefined : onClose}
      />
      <AppText variant="caption" tone="neutral" isTabular>
        {countGraphemes(value)} of {maxLength} characters
      </AppText>
    </Sheet>
  );
}
