import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  CardGroup,
  Column,
  IllustrationTile,
  ListRow,
  Row,
  ScreenHeader,
  ScrollScreen,
} from '../../components';
import { formatDate } from '../../i18n/format';
import { useSettings } from '../../services/settings';
import { SupportRow } from '../account/SupportRow';

/** Change a date together with its text in i18n/{en,km}/legal.ts. */
const POLICIES = {
  terms: { illustration: 'clipboard', updatedAt: Date.UTC(2027, 0, 10) },
  privacy: { illustration: 'shield', updatedAt: Date.UTC(2027, 0, 10) },
} as const;

export function PolicyPage({ page }: { page: keyof typeof POLICIES }) {
  const { t } = useTranslation();
  const { supportPhone } = useSettings();
  const { illustration, updatedAt } = POLICIES[page];
  const otherPage = page === 'terms' ? 'privacy' : 'terms';
  const sections: Record<string, { title: string; body: string }> = t(`legal.${page}.sections`, {
    returnObjects: true,
  });
  return (
    <ScrollScreen
      header={<ScreenHeader title={t(`legal.${page}.title`)} />}
      testID={`legal-${page}`}
    >
      <Card>
        <Row gap="md">
          <IllustrationTile name={illustration} tint="ride" size={52} />
          <Column fill>
            <AppText variant="title">{t('legal.summaryTitle')}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('legal.updated', { date: formatDate(updatedAt) })}
            </AppText>
          </Column>
        </Row>
        <AppText>{t(`legal.${page}.summary`)}</AppText>
      </Card>
      {Object.values(sections).map(({ title, body }) => (
        <Column key={title} gap="sm">
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {body.split('\n').map((paragraph) => (
            <AppText key={paragraph} selectable color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </Column>
      ))}
      <CardGroup>
        {supportPhone && <SupportRow phone={supportPhone} />}
        <ListRow
          icon="document-text-outline"
          title={t(`legal.${otherPage}.title`)}
          onPress={() => router.replace(`/legal/${otherPage}`)}
        />
      </CardGroup>
    </ScrollScreen>
  );
}
