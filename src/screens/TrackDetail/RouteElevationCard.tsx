import { type ReactElement, useMemo, useState } from 'react';

import { Card } from '../../components/Card';
import { createCursorStore, type Diagram, DiagramCard } from '../../components/charts/DiagramCard';
import { QueryFallback } from '../../components/QueryFallback';
import { createDistanceScale, createElevationScale } from '../../domain/charts/scales';
import { getSeriesRange, type Series } from '../../domain/charts/series';
import type { RoutePoint, Units } from '../../domain/model';
import { useRouteElevation } from '../../hooks/useDiagramData';
import { useUnits } from '../../hooks/useSettings';

const TITLE = 'Elevation profile';

function createDiagram(series: Series, units: Units): Diagram {
  const yScale = createElevationScale(units);
  const value =
    series.length > 0 ? yScale.formatValue(getSeriesRange([series], 'y').max) : undefined;
  return {
    title: TITLE,
    caption: 'Highest point',
    xScale: createDistanceScale(units),
    yScale,
    lines: [{ series, color: 'primary', fillTo: 'bottom' }],
    entries: [{ series, color: 'primary', label: 'Route', value }],
    emptyNotice: {
      icon: 'image-filter-hdr',
      title: 'No elevation data',
      message: 'This route came without heights. A session on it gets its own profile.',
    },
    toX: (distanceM) => distanceM,
    toPosition: (distanceM) => distanceM,
  };
}

export function RouteElevationCard({ route }: { route: readonly RoutePoint[] }): ReactElement {
  const units = useUnits();
  const [cursor] = useState(createCursorStore);
  const elevationQuery = useRouteElevation(route);
  const series = elevationQuery.data;
  const diagram = useMemo(() => series && createDiagram(series, units), [series, units]);
  if (diagram) return <DiagramCard diagram={diagram} cursor={cursor} />;
  return (
    <Card title={TITLE}>
      <QueryFallback query={elevationQuery} />
    </Card>
  );
}
