import { type ReactElement, Suspense, use } from 'react';

import { App } from '../../src/App';
import { FakeMapView } from '../fakes/FakeMapView';
import type { Preview } from './launchPreview';

interface PreviewRootProps {
  launch: Promise<Preview>;
}

export function PreviewRoot({ launch }: PreviewRootProps): ReactElement {
  return (
    <Suspense>
      <LaunchedPreview launch={launch} />
    </Suspense>
  );
}

function LaunchedPreview({ launch }: PreviewRootProps): ReactElement {
  const preview = use(launch);
  return <App services={preview.services} MapView={FakeMapView} />;
}
