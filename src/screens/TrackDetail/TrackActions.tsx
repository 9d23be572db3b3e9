import { type ReactElement, useState } from 'react';

import { ExportSheet } from '../../components/ExportSheet';
import { IconButton } from '../../components/IconButton';
import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import type { TrackSummary } from '../../domain/model';
import { DeleteTrackDialog } from './DeleteTrackDialog';
import { RenameTrackSheet } from './RenameTrackSheet';

type Overlay = 'menu' | 'export' | 'rename' | 'delete';

/** The "More actions" button, with its menu and what the menu opens. */
export function TrackActions({ track }: { track: TrackSummary }): ReactElement {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const menuItems: MenuItem[] = [
    { label: 'Export GPX', icon: 'tray-arrow-up', onPress: () => setOverlay('export') },
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setOverlay('rename') },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton
        isOnMap
        label="More actions"
        icon="dots-horizontal"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet title={track.name} items={menuItems} onClose={closeOverlay} />
      )}
      {overlay === 'export' && <ExportSheet track={track} onClose={closeOverlay} />}
      {overlay === 'rename' && <RenameTrackSheet track={track} onClose={closeOverlay} />}
      {overlay === 'delete' && <DeleteTrackDialog track={track} onCancel={closeOverlay} />}
    </>
  );
}
