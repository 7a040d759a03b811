import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { FormName } from '@/domain/forms';
import { useRouter } from '@/hooks/useRoutes';
import { useRuntime } from '@/hooks/useRuntime';
import { answerQuestion } from '@/voice/answerQuestion';
import { isFormName } from '@/voice/forms';
import { parseTranscript } from '@/voice/parseTranscript';
import { createProjectIndex } from '@/voice/projectIndex';
import type { ParseResult, Question, VoiceContext } from '@/voice/types';

import { getDestination, type Destination } from './destination';
import { getScreenSubject } from './screenSubject';
import { useCurrentRoute } from './useCurrentRoute';

export interface VoiceCommand {
  result: ParseResult;
  /** Absent for `noMatch`. */
  destination?: Destination;
  chooseForm(form: FormName): void;
  chooseOption(question: Question, option: Question['options'][number]): void;
  openDestination(): void;
}

/** Parses `transcript` once, against the project and the screen beneath the sheet. */
export function useVoiceCommand(transcript: string, context: VoiceContext): VoiceCommand {
  const navigation = useNavigation();
  const { openRoute, canOpenRoute } = useRouter();
  const readRecords = useRuntime().records.getRecords;
  const currentRoute = useCurrentRoute();
  const subject = getScreenSubject(currentRoute, readRecords);

  function parse(chosenForm?: FormName): ParseResult {
    const openForm = currentRoute && isFormName(currentRoute.name) ? currentRoute.name : undefined;
    const options = { openForm, subject, chosenForm, isFormAllowed: canOpenRoute };
    return parseTranscript(transcript, createProjectIndex(context), options);
  }

  const [result, setResult] = useState(parse);
  const destination =
    result.intent === 'noMatch'
      ? undefined
      : getDestination(result, currentRoute, subject, readRecords);

  return {
    result,
    destination,
    chooseForm: (form) => setResult(parse(form)),
    chooseOption: (question, option) => setResult(answerQuestion(result, question, option)),
    openDestination() {
      if (destination?.openFormParams) {
        navigation.dispatch({
          ...CommonActions.setParams(destination.openFormParams),
          source: currentRoute?.key,
        });
      } else if (destination) {
        openRoute(...destination.route);
      }
    },
  };
}
