import type { ReactElement } from 'react';

import type { Tone } from '../../theme/tokens';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';

export interface ChartNoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Stands in a card where a chart would be, and says why there is none. */
export function ChartNotice({ icon, tone, title, message }: ChartNoticeProps): ReactElement {
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} size={48} />}
      title={title}
      subtitle={message}
    />
  );
}
