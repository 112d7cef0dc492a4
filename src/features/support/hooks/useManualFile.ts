import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { usePlatform } from '../../../shared/context/platform';
import { useServices } from '../../../shared/context/services';

interface ManualFile {
  /** Null while the file is being opened, and after a failure. */
  uri: string | null;
  /** In 0..1 during a download. */
  downloadRatio: number | undefined;
  failure: 'download' | 'render' | null;
  /** Deletes the stored copy, so that the next attempt downloads it again. */
  handleRenderError: () => void;
  retryOpen: () => void;
}

export function useManualFile(url: string): ManualFile {
  const { crashReporter } = usePlatform();
  const { manuals } = useServices().support;
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [hasRenderError, setHasRenderError] = useState(false);
  const { data: uri } = useQuery({
    queryKey: ['manualUri', url, attemptIndex],
    // A failed download is usual in a field, and not a crash to report.
    queryFn: () => manuals.openManual(url).catch(() => null),
    gcTime: 0,
  });
  const downloadFailure = uri === null ? 'download' : null;
  return {
    uri: hasRenderError ? null : uri ?? null,
    downloadRatio: useStore(manuals.progressStore, ratios => ratios[url]),
    failure: hasRenderError ? 'render' : downloadFailure,
    handleRenderError() {
      setHasRenderError(true);
      manuals.deleteManual(url).catch(crashReporter.captureError);
    },
    retryOpen() {
      setHasRenderError(false);
      setAttemptIndex(attemptIndex + 1);
    },
  };
}
