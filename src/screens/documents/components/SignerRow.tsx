import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Avatar } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SignatureImage } from '@/components/common/SignatureImage';
import { joinParts } from '@/domain/text';
import { useSendState } from '@/hooks/useOutbox';
import { useDateFormats } from '@/hooks/useTime';

import type { SignatureCollector } from '../useSignatureCollector';
import type { Signer } from '../useSignatures';

interface Props {
  signer: Signer;
  collector: SignatureCollector;
}

export function SignerRow({ signer: { id, name, signature }, collector }: Props): ReactElement {
  const { formatDateTime } = useDateFormats();
  const sendState = useSendState('document-signatures', signature?.id);
  const signButton = collector.canCollect(id) && (
    <Button
      variant="secondary"
      label="Sign"
      accessibilityLabel={`Sign as ${name}`}
      onPress={() => collector.collectSignature(id)}
    />
  );
  return (
    <ListRow
      title={name}
      subtitle={
        signature &&
        joinParts(formatDateTime(signature.at), sendState !== 'sent' && 'waiting to send')
      }
      leading={<Avatar name={name} />}
      trailing={signature ? <SignatureImage mediaKey={signature.signatureUri} /> : signButton}
    />
  );
}
