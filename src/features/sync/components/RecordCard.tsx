import type { Resource } from '@furrowline/contracts';
import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { RESOURCE_ICONS } from './resourceIcons';

interface RecordCardProps extends PropsWithChildren {
  resource: Resource;
  name: string;
  message: string;
}

/** A record that needs the user's attention. `children` are its buttons. */
export function RecordCard({
  resource,
  name,
  message,
  children,
}: RecordCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={RESOURCE_ICONS[resource]} />
        <Text variant="subheading">{name}</Text>
      </Row>
      <Text color="secondaryText">{message}</Text>
      {children}
    </Card>
  );
}
