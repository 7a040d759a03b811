/** A work pack's drawings: photos, and PDFs that the office has attached. */
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Card, ListCard, Section } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { PhotoStrip } from '@/components/common/PhotoStrip';
import { FieldFrame, useField, type FieldProps } from '@/components/form/Field';
import { PhotoPicker } from '@/components/form/PhotosField';
import { formatCount } from '@/domain/text';
import type { WorkPack } from '@/domain/workPacks';
import { useRouter } from '@/hooks/useRoutes';

import { useDrawingUris } from '../useDrawingUris';

function splitDrawings(keys: string[]): { pdfKeys: string[]; photoKeys: string[] } {
  return {
    pdfKeys: keys.filter((key) => key.endsWith('.pdf')),
    photoKeys: keys.filter((key) => !key.endsWith('.pdf')),
  };
}

export function DrawingsField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value, onChange, frame } = useField<string[], Values>(props);
  const { pdfKeys, photoKeys } = splitDrawings(value);
  const hint =
    pdfKeys.length > 0
      ? `Also attached: ${formatCount(pdfKeys.length, 'PDF drawing')}.`
      : 'Photograph a drawing or a sketch.';
  return (
    <FieldFrame {...frame} hint={hint}>
      <PhotoPicker mediaKeys={photoKeys} onChange={(keys) => onChange([...pdfKeys, ...keys])} />
    </FieldFrame>
  );
}

/** Showing the section downloads the drawings, so that they open later without signal. */
export function DrawingsSection({ workPack }: { workPack: WorkPack }): ReactElement | null {
  const { openRoute } = useRouter();
  const { pdfKeys, photoKeys } = splitDrawings(workPack.drawingKeys);
  const downloads = useDrawingUris(pdfKeys);
  if (workPack.drawingKeys.length === 0) return null;
  return (
    <Section title="Drawings">
      {pdfKeys.length > 0 && (
        <ListCard>
          {pdfKeys.map((mediaKey, index) => {
            const title = `Drawing ${index + 1}`;
            const pendingText = downloads[index]?.isError ? 'Not on this phone yet' : 'Downloading';
            return (
              <ListRow
                key={mediaKey}
                title={title}
                subtitle={downloads[index]?.data ? 'PDF · opens without signal' : pendingText}
                leading={<IconTile icon={FileText} tone="blue" />}
                onPress={() => openRoute('workPackDrawing', { id: workPack.id, mediaKey, title })}
              />
            );
          })}
        </ListCard>
      )}
      {photoKeys.length > 0 && (
        <Card>
          <PhotoStrip mediaKeys={photoKeys} />
        </Card>
      )}
    </Section>
  );
}
