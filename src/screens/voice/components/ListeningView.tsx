import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Stack';
import { COLORS } from '@/constants/colors';

import type { Speech } from '../useSpeech';
import { ExampleList } from './ExampleList';
import { SheetLayout } from './SheetLayout';
import { Transcript } from './Transcript';
import { Waveform } from './Waveform';

export function ListeningView({ speech }: { speech: Speech }): ReactElement {
  const { transcript } = speech.state;
  return (
    <SheetLayout
      onType={speech.startTyping}
      action={{ label: 'Done speaking', onPress: speech.finishListening }}
    >
      <Waveform isActive />
      <AppText variant="label" color={COLORS.brand} style={styles.status}>
        Listening…
      </AppText>
      <Column style={styles.content}>
        {transcript ? <Transcript text={transcript} /> : <ExampleList />}
      </Column>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  status: { textAlign: 'center' },
  // The height of the examples, so that the sheet does not jump at the first word.
  content: { minHeight: 140 },
});
