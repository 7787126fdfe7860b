import type { ReactNode } from 'react';

import { AppText, Avatar, Card, Column, Row } from '../../components';
import { spacing } from '../../theme';

interface PartyCardProps {
  name: string;
  caption: string;
  /** Follows `caption` in bold. */
  plate?: string;
  action?: ReactNode;
  testID?: string;
}

/** Another party of an order, on a map screen's panel. */
export function PartyCard({ name, caption, plate, action, testID }: PartyCardProps) {
  return (
    <Card variant="muted" style={{ padding: spacing.md }} testID={testID}>
      <Row gap="md">
        <Avatar name={name} />
        <Column fill>
          <AppText variant="title" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {plate ? `${caption} · ` : caption}
            {plate && <AppText variant="captionStrong">{plate}</AppText>}
          </AppText>
        </Column>
        {action}
      </Row>
    </Card>
  );
}
