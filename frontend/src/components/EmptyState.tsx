import { StyleSheet } from 'react-native';

import { spacing, type IllustrationName, type TintName } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IllustrationTile } from './Illustration';
import { Column } from './Layout';

interface EmptyStateProps {
  illustration: IllustrationName;
  tint?: TintName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

export function EmptyState({
  illustration,
  tint = 'ads',
  title,
  message,
  action,
  testID,
}: EmptyStateProps) {
  return (
    <Column align="center" justify="center" gap="screen" style={styles.container} testID={testID}>
      <IllustrationTile isRound name={illustration} tint={tint} size={140} />
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxl },
  text: { maxWidth: 300 },
  action: { paddingHorizontal: spacing.xl },
});
