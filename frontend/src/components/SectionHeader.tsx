import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';

interface SectionHeaderProps {
  title: string;
  overline?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, overline, action }: SectionHeaderProps) {
  return (
    <Row gap="md" align="flex-end">
      <Column fill>
        {overline ? (
          <AppText variant="overline" color="primary">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </Column>
      {action && <Button isCompact variant="text" {...action} />}
    </Row>
  );
}
