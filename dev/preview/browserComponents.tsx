import { useEffect, useState, type ReactElement } from 'react';

import type { DatePickerProps, PdfViewerProps } from '@/device/types';

export function BrowserDatePicker({ mode, value, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ padding: 16, fontSize: 22, border: '1px solid #CBD3DD', borderRadius: 10 }}
    />
  );
}

/** Shows the real file in the browser's own viewer. */
export function BrowserPdfViewer({ uri }: PdfViewerProps): ReactElement {
  const [objectUrl, setObjectUrl] = useState<string>();
  useEffect(() => {
    const created = fetch(uri).then(async (response) => URL.createObjectURL(await response.blob()));
    void created.then(setObjectUrl);
    return () => void created.then(URL.revokeObjectURL);
  }, [uri]);
  const source = objectUrl && `${objectUrl}#toolbar=0&view=FitH`;
  return <iframe title="PDF document" src={source} style={{ flex: 1, border: 0 }} />;
}

/** Draws a scaffold against the sky, differently each time, and returns a PNG `data:` URI. */
export function drawSamplePhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 480 });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const offset = Math.random() * 100;
  context.fillStyle = '#BFD9F2';
  context.fillRect(0, 0, 480, 480);
  context.rotate(-0.08);
  for (let position = -offset; position < 600; position += 140) {
    context.fillStyle = '#D9B06E';
    context.fillRect(-60, position + 60, 600, 22);
    context.fillStyle = '#5B6B80';
    context.fillRect(position, -20, 12, 600);
    context.fillRect(-60, position, 600, 8);
  }
  return canvas.toDataURL('image/png');
}
