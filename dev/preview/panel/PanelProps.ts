import type { Preview } from '../launchPreview';

export interface PanelProps {
  preview: Preview;
}
