import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Avatar, IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Stack';
import { isAccounted, type HeadcountPerson } from '@/domain/headcount';
import { usePhoneCall } from '@/hooks/usePhoneCall';

import type { CheckInActions } from '../useCheckInActions';

/** On a narrower screen, the name needs the avatar's space. */
const MIN_WIDTH_WITH_AVATAR = 360;

interface Props {
  person: HeadcountPerson;
  status: string;
  /** Undefined when the user cannot mark people. */
  actions: CheckInActions | undefined;
  onMarkPresent(): void;
}

export function HeadcountRow({ person, status, actions, onMarkPresent }: Props): ReactElement {
  const callPerson = usePhoneCall();
  const { width } = useWindowDimensions();
  const { name, phone } = person;

  if (isAccounted(person)) {
    const undoButton = actions && actions.listOwnMarks(person).length > 0 && (
      <IconButton
        icon={Undo}
        label={`Remove your mark for ${name}`}
        onPress={() => actions.withdrawMarks(person)}
      />
    );
    const leading = <IconTile icon={Check} tone="green" />;
    return <ListRow title={name} subtitle={status} leading={leading} trailing={undoButton} />;
  }
  return (
    <ListRow
      title={name}
      subtitle={status}
      leading={width >= MIN_WIDTH_WITH_AVATAR && <Avatar name={name} />}
      trailing={
        <Row gap="xs">
          {phone !== '' && (
            <IconButton icon={Phone} label={`Call ${name}`} onPress={() => callPerson(person)} />
          )}
          {actions && (
            <Button
              variant="secondary"
              label="Here"
              accessibilityLabel={`${name} is here`}
              onPress={onMarkPresent}
            />
          )}
        </Row>
      }
    />
  );
}
