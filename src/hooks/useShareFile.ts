import { useRef, useState } from 'react';

import { showErrorToast } from '@/components/overlay/toasts';
import type { ShareChannel, SharedFile } from '@/device/types';
import { joinParts } from '@/domain/text';
import { formatDate, formatTime, getLocalDate } from '@/domain/time';
import { createFileName } from '@/services/export/fileNames';
import { buildReportPdf } from '@/services/export/pdf/buildReportPdf';
import type { Report } from '@/services/export/pdf/report';

import { useDevice, useRuntime } from './useRuntime';
import { useProject, useUser } from './useSession';

/** Await each `onProgress` call: that lets the screen draw. */
export type FileBuilder = (onProgress: (fraction: number) => Promise<void>) => Promise<SharedFile>;

/** Both functions tell the user of a failure, and resolve to whether the file was shared. */
export interface FileSharing {
  isSharing: boolean;
  /** From 0 to 1, while `isSharing`. */
  progress: number;
  shareFile(buildFile: FileBuilder, channel?: ShareChannel): Promise<boolean>;
  shareReport(report: Report, channel?: ShareChannel): Promise<boolean>;
}

/** Makes a file on the phone, then opens the share sheet or the email composer with it. */
export function useShareFile(): FileSharing {
  const { sharing } = useDevice();
  const { media, status } = useRuntime();
  const project = useProject();
  const user = useUser();
  const [progress, setProgress] = useState<number | null>(null);
  // A ref as well as state, so that a second press in the same frame is ignored.
  const isRunning = useRef(false);

  function reportProgress(fraction: number): Promise<void> {
    setProgress(fraction);
    return new Promise((resolve) => setTimeout(resolve, 0));
  }

  async function shareFile(
    buildFile: FileBuilder,
    channel: ShareChannel = 'sheet',
  ): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    try {
      await reportProgress(0);
      const file = await buildFile(reportProgress);
      return (await sharing.shareFile(file, channel)) === 'shared';
    } catch {
      const advice =
        channel === 'email'
          ? 'Check that this phone has an email app and free space, or use Share.'
          : 'Free up some space on this phone and try again.';
      showErrorToast('Could not share the file', advice);
      return false;
    } finally {
      isRunning.current = false;
      setProgress(null);
    }
  }

  function shareReport(report: Report, channel?: ShareChannel): Promise<boolean> {
    const now = status.getTrustedNow();
    const date = formatDate(getLocalDate(now, project.timeZone), 'D MMM YYYY');
    const footerText = joinParts(
      project.name,
      `Made by ${user.name} on ${date} at ${formatTime(now, project.timeZone)}`,
    );
    const subject = joinParts(report.title, report.subtitle);
    return shareFile(
      async (onProgress) => ({
        subject,
        fileName: createFileName(subject, 'pdf'),
        mimeType: 'application/pdf',
        bytes: await buildReportPdf(report, { media, footerText, onProgress }),
      }),
      channel,
    );
  }

  return { isSharing: progress !== null, progress: progress ?? 0, shareFile, shareReport };
}
