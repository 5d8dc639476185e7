import { type ReactElement, useState } from 'react';
import { Image, Text } from 'react-native';

import { TextField } from '../../src/components/common/TextField';
import type { CalendarProps } from '../../src/device/datePicker';
import type { DocumentViewProps } from '../../src/device/documents';
import type { ImageViewProps } from '../../src/device/images';
import { calendarDateSchema } from '../../src/domain/fields';

/** Takes the date as `YYYY-MM-DD` text. */
export function FakeCalendar({ value, onChange }: CalendarProps): ReactElement {
  const [text, setText] = useState(value);

  function changeText(newText: string): void {
    setText(newText);
    if (calendarDateSchema.safeParse(newText).success) onChange(newText);
  }

  return <TextField label="Date as YYYY-MM-DD" value={text} onChangeText={changeText} />;
}

export function FakeImageView({ uri, style, onError }: ImageViewProps): ReactElement {
  return <Image testID="image-view" source={{ uri }} style={style} onError={onError} />;
}

export function FakeDocumentView({ file }: DocumentViewProps): ReactElement {
  return <Text>Showing {file.name}</Text>;
}
