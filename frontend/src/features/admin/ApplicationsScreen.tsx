import {
  APPROVAL_STATUSES,
  parsePhoneNumber,
  type ApplicationSubject,
  type ApprovalStatus,
} from '@super-delivery/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApplicationCard } from './ApplicationCard';
import {
  Chip,
  ChipRow,
  Column,
  EmptyState,
  QueryList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import { useOperationPages } from '../../services/pagedData';
import { spacing } from '../../theme';

export function ApplicationsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ subject: string }>();
  const subject: ApplicationSubject = params.subject === 'store' ? 'store' : 'driver';
  const [status, setStatus] = useState<ApprovalStatus>('pending');
  const [phoneText, setPhoneText] = useState('');
  const parsedPhone = parsePhoneNumber(phoneText);
  const phone = parsedPhone.ok ? parsedPhone.value : null;
  const applications = useOperationPages('listApplications', { subject, status, phone });
  const emptyKind = phone ? 'phone' : status === 'pending' ? 'pending' : 'other';

  return (
    <Screen header={<ScreenHeader title={t(`admin.home.${subject}s.title`)} />}>
      <Column gap="xs" style={styles.filters}>
        <SearchField
          placeholder={t('admin.applications.search')}
          keyboardType="phone-pad"
          value={phoneText}
          onChangeText={setPhoneText}
          testID="application-phone"
        />
        {!phone && (
          <ChipRow>
            {APPROVAL_STATUSES.map((option) => (
              <Chip
                key={option}
                label={t(`common.approvalStatuses.${option}`)}
                isSelected={option === status}
                onPress={() => setStatus(option)}
                testID={`application-status-${option}`}
              />
            ))}
          </ChipRow>
        )}
      </Column>
      <QueryList
        query={applications}
        keyExtractor={({ id }) => id}
        // The key resets a recycled card's sheet and typed reason.
        renderItem={({ item }) => <ApplicationCard key={item.id} application={item} />}
        emptyState={
          <EmptyState
            illustration={emptyKind === 'pending' ? 'checkMark' : 'search'}
            tint="ride"
            title={t(`admin.applications.empty.${emptyKind}.title`)}
            message={t(`admin.applications.empty.${emptyKind}.message`)}
            action={{ label: t('admin.refresh'), onPress: () => void applications.refetch() }}
            testID="admin-empty"
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
