import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { ListCard, Section } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { useRouter, useRouteTable } from '@/hooks/useRoutes';
import { isFormName } from '@/voice/forms';
import type { VoiceContext } from '@/voice/types';

import { describeFields, describeOmission } from '../describeCommand';
import type { Speech } from '../useSpeech';
import { useVoiceCommand } from '../useVoiceCommand';
import { CommandCard } from './CommandCard';
import { QuestionChips } from './QuestionChips';
import { RouteIcon } from './RouteIcon';
import { SheetLayout } from './SheetLayout';
import { Transcript } from './Transcript';
import { Waveform } from './Waveform';

interface Props {
  speech: Speech;
  context: VoiceContext;
  onClose(): void;
}

export function CommandView({ speech, context, onClose }: Props): ReactElement {
  const { transcript } = speech.state;
  const command = useVoiceCommand(transcript, context);
  const { result, destination } = command;
  const { canOpenRoute } = useRouter();
  const routes = useRouteTable();
  const retryAction = { label: 'Try again', onPress: speech.startListening };

  if (!destination) {
    return (
      <SheetLayout onType={speech.startTyping} action={retryAction}>
        <Transcript text={transcript} />
        <Section title="Not sure what to open. The closest forms:">
          <ListCard>
            {result.candidates.map((form) => (
              <ListRow
                key={form}
                leading={<RouteIcon name={form} />}
                title={routes[form].title}
                onPress={() => command.chooseForm(form)}
              />
            ))}
          </ListCard>
        </Section>
      </SheetLayout>
    );
  }

  const [routeName] = destination.route;
  const routeTitle = routes[routeName].title;
  if (!canOpenRoute(routeName)) {
    return (
      <SheetLayout onType={speech.startTyping} action={retryAction}>
        <Transcript text={transcript} />
        <Notice
          icon={Lock}
          title="Not available for your account"
          message={`Ask your supervisor or the site office if you need “${routeTitle}”.`}
        />
      </SheetLayout>
    );
  }

  function handleConfirm(): void {
    onClose();
    command.openDestination();
  }

  const formNote =
    result.questions.length > 0
      ? 'What you don’t choose here is left out.'
      : 'Nothing is sent until you review the form.';
  return (
    <SheetLayout
      note={isFormName(routeName) ? formNote : undefined}
      onType={speech.startTyping}
      onSpeak={speech.startListening}
      action={{ label: 'Confirm', onPress: handleConfirm }}
    >
      <Waveform />
      <Transcript text={transcript} highlights={result.highlights} />
      {result.omissions.map((omission, index) => (
        <Notice key={index} title={describeOmission(omission)} />
      ))}
      <CommandCard
        routeName={routeName}
        title={`${destination.openFormParams ? 'Add to' : 'Open'} ${routeTitle}`}
        summary={describeFields(result.fields, context)}
      />
      {result.questions.map((question, index) => (
        <QuestionChips
          key={index}
          question={question}
          context={context}
          onChoose={command.chooseOption}
        />
      ))}
    </SheetLayout>
  );
}
