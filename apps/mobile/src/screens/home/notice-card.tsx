import type { ReactElement } from 'react';
import type { IconName } from '../../ui/icon';
import { IconBadge } from '../../ui/icon-badge';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** The empty state of one part of Home. */
export function NoticeCard({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title: string;
  message?: string;
}): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={icon} tone="textSecondary" />
        <Column isFlexible>
          <Text variant="strong">{title}</Text>
          {message ? (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}
