import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

/** An inline explanation, with the action that resolves it. */
export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle',
  action,
  testID,
}: NoticeProps) {
  const { background, text } = TONES[tone];
  return (
    <Row
      gap="md"
      align="flex-start"
      aria-live="polite"
      testID={testID}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={text} />
      <Column fill gap="sm" align="flex-start">
        <AppText variant="caption" color={text}>
          {message}
        </AppText>
        {action && <Button isCompact variant="outline" {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
  },
});
