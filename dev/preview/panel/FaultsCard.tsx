import type { ReactElement } from 'react';

import { Card } from '../../../src/components/Card';
import { ChoiceRow, ToggleRow } from './ControlRows';
import type { PanelProps } from './PanelProps';

export function FaultsCard({ preview }: PanelProps): ReactElement {
  const store = preview.simulator.controls;
  return (
    <Card title="Phone">
      <ChoiceRow
        store={store}
        label="Permission"
        name="permission"
        options={[
          ['Granted', 'granted'],
          ['Ask', 'undetermined'],
          ['Approximate', 'approximate'],
          ['Denied', 'denied'],
        ]}
      />
      <ChoiceRow
        store={store}
        label="GPS"
        name="gps"
        options={[
          ['Good', 'good'],
          ['Weak', 'weak'],
          ['No fix', 'noFix'],
          ['No location at all', 'noLocation'],
        ]}
      />
      <ChoiceRow
        store={store}
        label="Compass"
        name="compass"
        options={[
          ['Calibrated', 'calibrated'],
          ['Poor calibration', 'uncalibrated'],
          ['None', 'missing'],
        ]}
      />
      <ToggleRow
        store={store}
        label="Failures"
        toggles={[
          ['Location off', 'isLocationOff'],
          ['Map', 'isMapFailing'],
          ['No SMS', 'isSmsUnavailable'],
          ['Database write', 'isDatabaseWriteFailing'],
          ['Battery optimization', 'isBatteryOptimized'],
          ['Database open (after a reload)', 'isDatabaseOpenFailing'],
        ]}
      />
    </Card>
  );
}
