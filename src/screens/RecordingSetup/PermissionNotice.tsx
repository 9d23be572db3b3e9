import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';

interface Notice {
  icon: IconName;
  title: string;
  message: string;
  step: string;
}

const NOTICES: Record<'denied' | 'approximate', Notice> = {
  denied: {
    icon: 'map-marker-off-outline',
    title: 'Allow location to record',
    message: 'Retrace measures your route, distance and time from your location.',
    step: 'Choose “While using the app”',
  },
  approximate: {
    icon: 'map-marker-radius-outline',
    title: 'Turn on precise location',
    message: 'Retrace only gets your approximate area, which is too rough to draw a route.',
    step: 'Switch on “Precise location”',
  },
};

interface PermissionNoticeProps {
  access: keyof typeof NOTICES;
  onOpenSettings: () => void;
}

export function PermissionNotice({ access, onOpenSettings }: PermissionNoticeProps): ReactElement {
  const { icon, title, message, step } = NOTICES[access];
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          illustration={<IconBadge icon={icon} tone="primary" size={96} />}
          title={title}
          message={message}
        >
          <Card isList>
            <ListRow
              leading={<IconBadge icon="cog-outline" />}
              title={step}
              subtitle="In Settings, under Location"
            />
            <ListRow
              leading={<IconBadge icon="shield-check-outline" tone="success" />}
              title="Your routes stay with you"
              subtitle="There is no account and no server"
            />
          </Card>
        </EmptyState>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Open Settings" icon="open-in-new" onPress={onOpenSettings} />
      </ScreenFooter>
    </>
  );
}
