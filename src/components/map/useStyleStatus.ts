import { useCallback, useEffect, useState } from 'react';

export const STYLE_TIMEOUT_MS = 5000;

type StyleStatus = 'loading' | 'loaded' | 'unavailable';

interface StyleState {
  status: StyleStatus;
  onStyleLoad: () => void;
  /** Ignored once the style has loaded, because Mapbox also reports each failed tile. */
  onStyleError: () => void;
}

/** Tracks the loading of the style that `styleKey` names. A null key is never available. */
export function useStyleStatus(styleKey: string | null): StyleState {
  const initialStatus: StyleStatus = styleKey === null ? 'unavailable' : 'loading';
  const [status, setStatus] = useState<StyleStatus>(initialStatus);
  const [trackedKey, setTrackedKey] = useState(styleKey);
  if (trackedKey !== styleKey) {
    setTrackedKey(styleKey);
    setStatus(initialStatus);
  }

  const onStyleLoad = useCallback(() => setStatus('loaded'), []);
  const onStyleError = useCallback(
    () => setStatus((current) => (current === 'loaded' ? current : 'unavailable')),
    [],
  );

  // Mapbox reports no errors on Android, so a timeout stands for them.
  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(onStyleError, STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, styleKey, onStyleError]);

  return { status, onStyleLoad, onStyleError };
}
