import { useState, type ReactElement } from 'react';

import { Input } from '@/components/common/Input';
import { useKeyboardVisible } from '@/hooks/useKeyboardVisible';

import type { Speech } from '../useSpeech';
import { ExampleList } from './ExampleList';
import { SheetLayout } from './SheetLayout';

const MAX_TEXT_LENGTH = 600;

export function TypingView({ speech }: { speech: Speech }): ReactElement {
  const [text, setText] = useState(speech.state.transcript);
  const isKeyboardVisible = useKeyboardVisible();
  const isEmpty = text.trim() === '';

  function handleSubmit(): void {
    if (!isEmpty) speech.submitText(text);
  }

  return (
    <SheetLayout
      onSpeak={speech.startListening}
      action={{ label: 'Continue', isDisabled: isEmpty, onPress: handleSubmit }}
    >
      <Input
        autoFocus
        multiline
        label="Type what you would say"
        placeholder="Type what you would say"
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      {!isKeyboardVisible && <ExampleList />}
    </SheetLayout>
  );
}
