import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { CodeScanner } from '@/components/scan/CodeScanner';
import { AREAS } from '@/constants/areas';
import { findScannedTag } from '@/domain/tagStatus';
import { useCacheAge } from '@/hooks/useCacheAge';
import { useLoadState } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useRuntime } from '@/hooks/useRuntime';

const MAX_SHOWN_CODE_LENGTH = 24;

function UnknownCodeNotice({ text }: { text: string }): ReactElement {
  const isReady = useLoadState('tags', 'scaffolds') === 'ready';
  const { ageText, isCurrent } = useCacheAge();
  if (!isReady) {
    return (
      <Notice
        title="Tags are not on this phone yet"
        message="They download by themselves when you have signal. Until then, go by the physical tag."
      />
    );
  }
  const code = text.length > MAX_SHOWN_CODE_LENGTH ? 'this code' : `“${text}”`;
  const advice = isCurrent ? 'Check the code.' : `The tag list was last updated ${ageText}.`;
  return (
    <Notice
      tone="red"
      icon={CircleAlert}
      title="Tag not on this project"
      message={`Nothing matches ${code}. ${advice} Stay off the scaffold until you know its status.`}
    />
  );
}

export function ScanScreen(): ReactElement {
  const { openRoute } = useRouter();
  const { records, puller } = useRuntime();
  const isFocused = useIsFocused();
  const [unknownText, setUnknownText] = useState<string | null>(null);
  useEffect(() => () => setUnknownText(null), [isFocused]);

  function openTag(text: string, source: 'camera' | 'keyboard'): void {
    const tag = findScannedTag([...records.getRecords('tags').values()], text, source);
    setUnknownText(tag ? null : text);
    if (tag) openRoute('tagDetail', { id: tag.id });
    else void puller.pull();
  }

  return (
    <Screen
      title="Scan a tag"
      isScrollable={false}
      actions={
        <IconButton icon={AREAS.tags.icon} label="All tags" onPress={() => openRoute('tags')} />
      }
    >
      <CodeScanner
        isActive={isFocused}
        hint="Point at the tag’s QR code"
        inputLabel="Tag code"
        onCode={openTag}
      >
        {unknownText !== null && <UnknownCodeNotice text={unknownText} />}
      </CodeScanner>
    </Screen>
  );
}
