import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject, useSession } from '../../state/contexts';
import { Icon, type IconName } from '../../ui/icon';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

function AccountDetail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} color="primary" size={20} />
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const project = useProject();
  return (
    <Card gap="sm">
      <Text variant="section">{user.displayName}</Text>
      <AccountDetail icon="email-outline" text={user.email} />
      <AccountDetail icon="account-hard-hat-outline" text={`${t(`labels.role.${project.role}`)} · ${project.name}`} />
    </Card>
  );
}
